import { ScrollView, StyleSheet, View } from 'react-native';
import {
  AccountFilters,
  AccountList,
  AccountPanels,
  AccountSheets,
  ConfirmTaskSheet,
  ServerQrCode,
  UserSheet,
} from '../../components/Accounts';
import {
  Button,
  Column,
  IconButton,
  ListItem,
  Page,
  Panel,
  QueryBoundary,
  Row,
  Sheet,
} from '../../components/common';
import { GAP } from '../../constants/tokens';
import { useIsWide } from '../../hooks/common/useIsWide';
import { useAccounts } from '../../hooks/control/useAccounts';
import { formatNumber } from '../../rules/schemas/fields';
import { formatCount } from '../../utils/text';

const SERVER_CODE_TITLE = 'Connect a phone';

function describeListSize({ users, totalCount }) {
  const total = formatCount(totalCount, 'person', 'people');
  return users.length === totalCount ? total : `${formatNumber(users.length)} of ${total}`;
}

function NextStepPrompt({ accounts, onImport, style }) {
  const uninvitedCount = accounts.countByStatus.uninvited;
  if (accounts.totalCount > 1 && uninvitedCount === 0) return null;
  const itemProps =
    uninvitedCount > 0
      ? {
          icon: 'paper-plane-outline',
          tone: 'caution',
          title: `Send ${formatCount(uninvitedCount, 'invitation')}`,
          subtitle: 'To everyone not yet invited',
          onPress: () => accounts.setSheetName('inviteAll'),
        }
      : {
          icon: 'people-outline',
          title: 'It’s only you so far',
          subtitle: 'Bring in your staff from a spreadsheet',
          onPress: onImport,
        };
  return (
    <Panel isList style={style}>
      <ListItem {...itemProps} />
    </Panel>
  );
}

function DetailColumn({ accounts: { selectedUser, selectedUserActions, serverUrl } }) {
  return (
    <View style={styles.detail}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.detailContent}>
        {selectedUser ? (
          <AccountPanels user={selectedUser} onOpenSheet={selectedUserActions.setSheetName} />
        ) : (
          <Panel title={SERVER_CODE_TITLE}>
            <ServerQrCode serverUrl={serverUrl} />
          </Panel>
        )}
      </ScrollView>
    </View>
  );
}

export function Accounts({ navigation }) {
  const accounts = useAccounts();
  const isWide = useIsWide();
  const { query, sheetName, setSheetName, countByStatus, selectedUser } = accounts;
  const closeSheet = () => setSheetName(null);
  const openImport = () => navigation.navigate('StaffImport');
  const openDetail = (userId) => navigation.navigate('AccountDetail', { userId });

  const importButton = <Button label="Import" tone="brand" size="small" onPress={openImport} />;
  const actions = (
    <>
      <IconButton
        label={SERVER_CODE_TITLE}
        icon="qr-code-outline"
        tone="brand"
        onPress={() => setSheetName('serverCode')}
      />
      {isWide && importButton}
      <Button label="Invite" size="small" onPress={() => setSheetName('invite')} />
    </>
  );

  // On a phone it scrolls with the list, which would otherwise have little height left.
  const prompt = (
    <NextStepPrompt
      accounts={accounts}
      onImport={openImport}
      style={!isWide && styles.listHeader}
    />
  );

  const renderContent = () => (
    <Row flex={1} gap="lg" align="stretch">
      <Column flex={1}>
        <AccountFilters
          filters={accounts.filters}
          countByStatus={countByStatus}
          onChange={accounts.updateFilters}
        >
          {!isWide && <View style={styles.trailing}>{importButton}</View>}
        </AccountFilters>
        {isWide && prompt}
        <AccountList
          header={isWide ? undefined : prompt}
          users={accounts.users}
          past={accounts.past}
          filters={accounts.appliedFilters}
          selectedUser={isWide && selectedUser}
          onSelect={isWide ? accounts.setSelectedUserId : openDetail}
          onClearFilters={accounts.clearFilters}
        />
      </Column>
      {isWide && <DetailColumn accounts={accounts} />}
    </Row>
  );

  return (
    <Page
      title="Accounts"
      subtitle={query.data && describeListSize(accounts)}
      isFullWidth
      scrolls={false}
      actions={actions}
    >
      <QueryBoundary query={query}>{renderContent}</QueryBoundary>
      {selectedUser && <AccountSheets user={selectedUser} actions={accounts.selectedUserActions} />}
      {sheetName === 'invite' && <UserSheet onClose={closeSheet} />}
      {sheetName === 'serverCode' && (
        <Sheet title={SERVER_CODE_TITLE} onClose={closeSheet}>
          <ServerQrCode serverUrl={accounts.serverUrl} />
        </Sheet>
      )}
      {sheetName === 'inviteAll' && (
        <ConfirmTaskSheet
          title={`Invite ${formatCount(countByStatus.uninvited, 'person', 'people')}?`}
          message="Each gets one e-mail with how to open Tabard and sign in."
          confirmLabel="Send invitations"
          onConfirm={accounts.inviteAll}
          onClose={closeSheet}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  trailing: { marginLeft: 'auto' },
  listHeader: { marginBottom: GAP.md },
  detail: { width: 340 },
  detailContent: { paddingBottom: GAP.section },
});
