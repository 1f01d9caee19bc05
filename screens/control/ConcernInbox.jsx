import { ScrollView, StyleSheet } from 'react-native';
import {
  Button,
  Column,
  EmptyMessage,
  LoadingRows,
  Page,
  QueryBoundary,
  Row,
} from '../../components/common';
import { ConcernDetails } from '../../components/Concern';
import {
  InboxFigures,
  InboxFilters,
  InboxList,
  OtherEventsButton,
} from '../../components/ConcernInbox';
import { EventSelector, NoEventMessage } from '../../components/EventSelector';
import { GAP } from '../../constants/tokens';
import { useConcernInbox } from '../../hooks/concerns/useConcernInbox';

function InboxContent({ inbox }) {
  if (!inbox.selection.event) return <NoEventMessage />;
  if (inbox.allConcerns.length === 0) {
    return (
      <EmptyMessage
        icon="shield-checkmark-outline"
        tone="good"
        title="No concerns reported"
        message="Stewards’ reports and pre-check issues appear here within seconds."
      />
    );
  }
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
      onPress={() => navigation.navigate('RadioConcern', { eventId: selection.event?.id })}
    />
  );

  return (
    <Page title="Concern Inbox" actions={radioButton} isFullWidth scrolls={false}>
      <Row gap="sm" wraps>
        <EventSelector selection={selection} style={styles.eventSelector} />
        <OtherEventsButton events={inbox.otherEvents} onSelect={selection.selectEvent} />
        {inbox.isWide && inbox.allConcerns.length > 0 && (
          <InboxFilters inbox={inbox} style={styles.wideFilters} />
        )}
      </Row>
      <QueryBoundary query={inbox.query} placeholder={<LoadingRows headerHeight={76} />}>
        {() => <InboxContent inbox={inbox} />}
      </QueryBoundary>
    </Page>
  );
}

const styles = StyleSheet.create({
  eventSelector: { flexGrow: 1, flexBasis: 280 },
  wideFilters: { flexGrow: 1, flexBasis: 620 },
  listHeader: { paddingBottom: GAP.md },
  details: { paddingBottom: GAP.section },
});
