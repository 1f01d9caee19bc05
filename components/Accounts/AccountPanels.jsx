import { useNavigation } from '@react-navigation/native';
import { formatDateWithYear, getLondonDate } from '../../rules/time';
import { dialPhoneNumber } from '../../utils/phone';
import { describeUserRole } from '../../utils/users';
import { Button, Column, ListItem, Panel, Portrait, Row, StyledText } from '../common';
import { AccountStatusChip } from './AccountStatusChip';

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

/** One account's details and the admin's actions. `onOpenSheet` receives an AccountSheets name. */
export function AccountPanels({ user, onOpenSheet }) {
  const navigation = useNavigation();
  return (
    <Column gap="lg">
      <Panel>
        <Column gap="xs" align="center">
          <Portrait name={user.name} photoUrl={user.photoUrl} size={80} />
          <StyledText
            role="heading"
            aria-level={2}
            variant="name"
            isCentred
            maxFontSizeMultiplier={1.3}
          >
            {user.name}
          </StyledText>
          <StyledText color="second" isCentred>
            {describeUserRole(user)}
          </StyledText>
          <AccountStatusChip user={user} />
        </Column>
        <Row gap="sm">
          <Column flex={1}>
            <Button
              label="Edit"
              icon="create-outline"
              tone="brand"
              onPress={() => onOpenSheet('edit')}
            />
          </Column>
          <Column flex={1}>
            <Button
              label="Portrait"
              icon="camera-outline"
              tone="brand"
              onPress={() => onOpenSheet('portrait')}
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
        {user.active && (
          <ListItem
            icon="ribbon-outline"
            title="Licences"
            subtitle="See, check or add their certificates"
            onPress={() => navigation.navigate('Licences', { userId: user.id })}
          />
        )}
      </Panel>
      <AccessActions user={user} onSelect={onOpenSheet} />
    </Column>
  );
}
