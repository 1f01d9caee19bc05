import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useEventLog } from '../../hooks/control/useEventLog';
import { wasSentLate } from '../../rules/clockSkew';
import { LIMITS } from '../../rules/limits';
import { formatTimeRelativeTo } from '../../rules/time';
import { floorToMinute } from '../../utils/lookBack';
import { joinParts } from '../../utils/text';
import {
  Button,
  Chip,
  Column,
  EmptyMessage,
  ListItem,
  PanelSegment,
  QueryBoundary,
  Row,
  SearchField,
  StyledText,
  VirtualList,
} from '../common';

function LogEntry({ entry, at, onPress }) {
  const { action, name, postName, actorName, detail, occurredAt, receivedAt } = entry;
  return (
    <ListItem
      title={action}
      subtitle={joinParts(name, postName, actorName !== name && `by ${actorName}`)}
      trailing={
        <StyledText variant="label" color="second" isNumeric>
          {formatTimeRelativeTo(occurredAt, at)}
        </StyledText>
      }
      hasChevron={false}
      onPress={onPress}
    >
      {detail !== '' && (
        <StyledText variant="support" numberOfLines={5}>
          {detail}
        </StyledText>
      )}
      <Row gap="xs" wraps>
        {entry.isVoided && <Chip label="Later corrected or undone" tone="caution" />}
        {wasSentLate(entry) && (
          <Chip label={`Received ${formatTimeRelativeTo(receivedAt, occurredAt)}`} tone="info" />
        )}
      </Row>
    </ListItem>
  );
}

/** Pressing an entry calls `onSelectTime` with its minute. */
export const EventLog = memo(function EventLog({ eventId, at, onSelectTime }) {
  const { query, searchText, setSearchText, pageKey, showEarlier, showLater } = useEventLog({
    eventId,
    at,
  });

  const renderEntry = ({ item, index }) => (
    <PanelSegment isFirst={index === 0} isLast={index === query.data.items.length - 1}>
      <LogEntry entry={item} at={at} onPress={() => onSelectTime(floorToMinute(item.occurredAt))} />
    </PanelSegment>
  );

  const renderEntries = () => (
    <VirtualList
      key={pageKey}
      data={query.data.items}
      renderItem={renderEntry}
      header={
        showLater && <Button label="Later entries" tone="brand" isPlain onPress={showLater} />
      }
      footer={
        showEarlier && <Button label="Earlier entries" tone="brand" isPlain onPress={showEarlier} />
      }
      empty={
        <EmptyMessage
          icon="search"
          title={searchText ? 'No entries match' : 'Nothing had been recorded'}
        />
      }
    />
  );

  return (
    <Column role="region" aria-label="Event log" flex={1}>
      <SearchField
        label="Search the whole log"
        maxLength={LIMITS.nameLength}
        value={searchText}
        onChange={setSearchText}
        style={styles.search}
      />
      <QueryBoundary query={query}>{renderEntries}</QueryBoundary>
    </Column>
  );
});

// Matches the height of the Segments beside it.
const styles = StyleSheet.create({ search: { marginVertical: 2 } });
