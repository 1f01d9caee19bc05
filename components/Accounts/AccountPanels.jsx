import { useAccountActions } from '../../hooks/control/useAccountActions';
import { formatDateWithYear, getLondonDate } from '../../rules/time';
import { dialPhoneNumber } from '../../utils/phone';
import { describeUserRole } from '../../utils/users';
import { Button, Column, ListItem, Panel, Portrait, Row, StyledText } from '../common';
import { AccountStatusChip } from './AccountStatusChip';
import { ConfirmTaskSheet } from './ConfirmTaskSheet';
import { PortraitSheet } from './PortraitSheet';
import { UserSheet } from './UserSheet';

const buildConfirmations = ({ name, email }) => ({
  invite: {
    title: `Invite ${name}?`,
    message: `We will e-mail ${email} with how to open Tabard and sign in.`,
    confirmLabel: 'Yes, send it',
  },
  signOut: {
    title: `Sign ${name} out everywhere?`,
    message:
      'Their passkeys and calendar address stop working too. They can sign in again with an e-mailed code, and their unsent work is kept.',
    confirmLabel: 'Yes, sign out',
    tone: 'danger',
  },
  deactivate: {
    title: `Deactivate ${name}?`,
    message:
      'They are signed out and can’t sign in again. Their future shifts become open slots. Their past records are kept.',
    confirmLabel: 'Yes, deactivate',
    tone: 'danger',
  },
  reactivate: {
    title: `Reactivate ${name}?`,
    message: 'They can sign in and be booked again. Their earlier shifts are not given back.',
    confirmLabel: 'Yes, reactivate',
  },
});

function AccessActions({ user, onSelect }) {
  if (!user.active) {
    return <Button label="Reactivate" icon="refresh" onPress={() => onSelect('reactivate')} />;
  }
  const invitedOn = user.invitedAt && formatDateWithYear(getLondonDate(user.invitedAt));
  return (
    <Panel isList>
      {!user.firstSignInAt && (
        <ListItem
          icon="paper-plane-outline"
          title={invitedOn ? 'Invite again' : 'Invite by e-mail'}
          subtitle={invitedOn ? `Invited ${invitedOn}; not signed in yet` : 'Not invited yet'}
          onPress={() => onSelect('invite')}
        />
      )}
      <ListItem
        icon="log-out-outline"
        tone="caution"
        title="Sign out everywhere"
        subtitle="For a lost or stolen phone"
        onPress={() => onSelect('signOut')}
      />
      <ListItem
        icon="person-remove-outline"
        tone="danger"
        title="Deactivate"
        subtitle="For someone who has left"
        onPress={() => onSelect('deactivate')}
      />
    </Panel>
  );
}

/** One account's details and the admin's actions on it. */
export function AccountPanels({ user }) {
  const { sheetName, setSheetName, confirmAction } = useAccountActions(user);
  const closeSheet = () => setSheetName(null);
  return (
    <Column gap="lg">
      <Panel>
        <Row gap="lg">
          <Portrait name={user.name} photoUrl={user.photoUrl} size={80} />
          <Column flex={1} gap="xs" align="flex-start">
            <StyledText role="heading" aria-level={2} variant="name">
              {user.name}
            </StyledText>
            <StyledText color="second">{describeUserRole(user)}</StyledText>
            <AccountStatusChip user={user} />
          </Column>
        </Row>
        <Row gap="sm">
          <Column flex={1}>
            <Button
              label="Edit"
              icon="create-outline"
              tone="brand"
              onPress={() => setSheetName('edit')}
            />
          </Column>
          <Column flex={1}>
            <Button
              label="Portrait"
              icon="camera-outline"
              tone="brand"
              onPress={() => setSheetName('portrait')}
            />
          </Column>
        </Row>
      </Panel>
      <Panel isList>
        <ListItem icon="mail-outline" overline="E-mail" title={user.email} />
        {Boolean(user.phone) && (
          <ListItem
            icon="call-outline"
            overline="Phone"
            title={user.phone}
            onPress={() => dialPhoneNumber(user.phone)}
          />
        )}
      </Panel>
      <AccessActions user={user} onSelect={setSheetName} />

      {sheetName === 'edit' && <UserSheet user={user} onClose={closeSheet} />}
      {sheetName === 'portrait' && <PortraitSheet user={user} canReplace onClose={closeSheet} />}
      {confirmAction && (
        <ConfirmTaskSheet
          {...buildConfirmations(user)[sheetName]}
          onConfirm={confirmAction}
          onClose={closeSheet}
        />
      )}
    </Column>
  );
}
