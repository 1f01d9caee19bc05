import { ScrollView, StyleSheet } from 'react-native';
import { Button, Column, EmptyMessage, Row } from '../../components/common';
import { ConcernDetails } from '../../components/Concern';
import {
  InboxFigures,
  InboxFilters,
  InboxList,
  NoConcernsMessage,
  OtherEventsButton,
} from '../../components/ConcernInbox';
import { EventPage } from '../../components/EventSelector';
import { GAP } from '../../constants/tokens';
import { useConcernInbox } from '../../hooks/control/useConcernInbox';

function InboxContent({ inbox }) {
  if (inbox.allConcerns.length === 0) return <NoConcernsMessage />;
  if (!inbox.isWide) {
    const header = (
      <Column style={styles.listHeader}>
        <InboxFigures inbox={inbox} />
        <InboxFilters inbox={inbox} />
      </Column>
    );
    return <InboxList inbox={inbox} header={header} />;
  }

  return (
    <Row flex={1} gap="lg" align="stretch">
      <Column flex={5}>
        <InboxFigures inbox={inbox} />
        <InboxList inbox={inbox} />
      </Column>
      <Column flex={6}>
        {inbox.selectedConcern ? (
          <ScrollView key={inbox.selectedConcern.id} contentContainerStyle={styles.details}>
            <ConcernDetails concern={inbox.selectedConcern} />
          </ScrollView>
        ) : (
          <EmptyMessage icon="flag-outline" title="Choose a concern from the list" />
        )}
      </Column>
    </Row>
  );
}

export function ConcernInbox({ navigation }) {
  const inbox = useConcernInbox();
  const { selection } = inbox;
  const radioButton = inbox.canLogRadioCall && (
    <Button
      label={inbox.isWide ? 'Log a radio call' : 'Log call'}
      icon="radio-outline"
      tone="brand"
      size="small"
      onPress={() => navigation.navigate('RadioConcern', { eventId: selection.event.id })}
    />
  );

  const renderInbox = () => (
    <>
      <OtherEventsButton events={inbox.otherEvents} onSelect={selection.selectEvent} />
      {inbox.isWide && inbox.allConcerns.length > 0 && <InboxFilters inbox={inbox} />}
      <InboxContent inbox={inbox} />
    </>
  );

  return (
    <EventPage
      title="Concern Inbox"
      actions={radioButton}
      selection={selection}
      query={inbox.query}
      renderEvent={renderInbox}
    />
  );
}

const styles = StyleSheet.create({
  listHeader: { paddingBottom: GAP.md },
  details: { paddingBottom: GAP.section },
});
