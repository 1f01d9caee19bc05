import { StyleSheet } from 'react-native';
import { GAP, MIN_HEIGHT } from '../../constants/tokens';
import { ROLE_LABELS } from '../../rules/roles';
import { getAccountStatus } from '../../utils/accounts';
import { describeUserRole } from '../../utils/users';
import { Column, ListItem, Portrait, Row, StyledText, Tappable } from '../common';
import { AccountStatusChip } from './AccountStatusChip';

const COLUMNS = [
  {
    heading: 'Name',
    flex: 8,
    renderCell: (user) => (
      <Row style={styles.nameCell}>
        <Portrait name={user.name} photoUrl={user.photoUrl} />
        <Column flex={1} gap={null}>
          <StyledText variant="bodyStrong" numberOfLines={1}>
            {user.name}
          </StyledText>
          <StyledText variant="support" color="second" numberOfLines={1}>
            {user.email}
          </StyledText>
        </Column>
      </Row>
    ),
  },
  { heading: 'Role', flex: 3.8, renderCell: (user) => <TextCell text={ROLE_LABELS[user.role]} /> },
  { heading: 'Tabard', flex: 2, renderCell: (user) => <TextCell text={user.tabardNumber} /> },
  { heading: 'Phone', flex: 4.8, renderCell: (user) => <TextCell text={user.phone} /> },
  { heading: 'Status', flex: 3.7, renderCell: (user) => <AccountStatusChip user={user} /> },
];

function TextCell({ text }) {
  return (
    <StyledText color={text ? 'strong' : 'second'} isNumeric numberOfLines={1}>
      {text || '–'}
    </StyledText>
  );
}

export function AccountTableHeader() {
  return (
    <Row aria-hidden style={styles.header}>
      {COLUMNS.map(({ heading, flex }) => (
        <StyledText key={heading} variant="label" color="second" style={{ flex }}>
          {heading}
        </StyledText>
      ))}
    </Row>
  );
}

export function AccountTableRow({ user, onPress }) {
  return (
    <Tappable onPress={onPress} style={styles.row}>
      {COLUMNS.map(({ heading, flex, renderCell }) => (
        <Column key={heading} flex={flex} align="flex-start">
          {renderCell(user)}
        </Column>
      ))}
    </Tappable>
  );
}

export function AccountListItem({ user, onPress }) {
  const hasNotableStatus = user.isPending || getAccountStatus(user) !== 'active';
  return (
    <ListItem
      leading={<Portrait name={user.name} photoUrl={user.photoUrl} />}
      title={user.name}
      subtitle={describeUserRole(user)}
      trailing={hasNotableStatus && <AccountStatusChip user={user} />}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GAP.lg, paddingBottom: GAP.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.md,
    minHeight: MIN_HEIGHT.row,
    paddingVertical: GAP.sm,
    paddingHorizontal: GAP.lg,
  },
  nameCell: { alignSelf: 'stretch' },
});
