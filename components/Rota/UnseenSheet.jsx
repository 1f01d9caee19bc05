import { dialPhoneNumber } from '../../utils/phone';
import { Button, EmptyMessage, ListItem, StyledText } from '../common';
import { GroupedListSheet } from './GroupedList';

const renderRecipient = ({ name, phone, lines }) => (
  <ListItem
    title={name}
    subtitle={lines.join('\n')}
    trailing={
      Boolean(phone) && (
        <Button
          label="Call"
          aria-label={`Call ${name}`}
          icon="call-outline"
          tone="brand"
          size="small"
          onPress={() => dialPhoneNumber(phone)}
        />
      )
    }
  >
    <StyledText variant="support" color={phone ? 'strong' : 'faint'} isNumeric selectable>
      {phone || 'No phone number'}
    </StyledText>
  </ListItem>
);

export function UnseenSheet({ rotaState: { rota, unseenRecipients }, onClose }) {
  const sections = [
    { title: 'Changed, cancelled or taken off', hasChange: true },
    { title: 'New bookings', hasChange: false },
  ].map(({ title, hasChange }) => ({
    title,
    records: unseenRecipients.filter((recipient) => recipient.hasChange === hasChange),
    renderRecord: renderRecipient,
  }));

  return (
    <GroupedListSheet
      title="Not seen yet"
      subtitle={rota.event.name}
      sections={sections}
      onClose={onClose}
    >
      {unseenRecipients.length === 0 && (
        <EmptyMessage icon="eye-outline" tone="good" title="Everyone has seen their shifts" />
      )}
    </GroupedListSheet>
  );
}
