import { ScrollView, StyleSheet } from 'react-native';
import { GAP } from '../../constants/tokens';
import { compareText } from '../../rules/collections';
import { CONCERN_STATUS_LABELS } from '../../rules/concerns';
import { computeOccupancy } from '../../rules/headcounts';
import { formatNumber } from '../../rules/schemas/fields';
import { formatTimeRelativeTo } from '../../rules/time';
import { wasReceivedAfter } from '../../utils/lookBack';
import { joinParts } from '../../utils/text';
import { Chip, ListItem, Panel, StyledText } from '../common';

const formatRecordTime = (record, at) =>
  joinParts(
    formatTimeRelativeTo(record.occurredAt, at),
    wasReceivedAfter(record, at) && 'Received later',
  );

/** The concerns that were unresolved at `pastBoard.at`, and each zone's latest headcount. */
export function PastReports({ pastBoard: { at, concerns, headcounts }, onPressConcern }) {
  const renderConcern = (concern) => (
    <ListItem
      key={concern.id}
      icon="warning-outline"
      tone={concern.urgent ? 'danger' : 'info'}
      title={joinParts(concern.urgent && 'Urgent', concern.category)}
      subtitle={joinParts(concern.postName ?? concern.floorLabel, formatRecordTime(concern, at))}
      trailing={<Chip label={CONCERN_STATUS_LABELS[concern.status]} />}
      onPress={() => onPressConcern(concern)}
    >
      <StyledText numberOfLines={3}>{concern.description}</StyledText>
    </ListItem>
  );

  const renderHeadcount = (headcount) => (
    <ListItem
      key={headcount.zoneId}
      title={headcount.zoneName}
      subtitle={joinParts(headcount.actorName, formatRecordTime(headcount, at))}
      trailing={
        <>
          <StyledText isNumeric>
            {formatNumber(headcount.count)} of {formatNumber(headcount.capacity)}
          </StyledText>
          {computeOccupancy(headcount).level === 'over' && (
            <Chip label="Over capacity" tone="danger" />
          )}
        </>
      }
    />
  );

  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <Panel title="Open concerns" subtitle={concerns.length === 0 && 'None at this time.'} isList>
        {concerns.map(renderConcern)}
      </Panel>
      <Panel
        title="Latest headcounts"
        subtitle={headcounts.length === 0 && 'None had been taken.'}
        isList
      >
        {[...headcounts].sort((a, b) => compareText(a.zoneName, b.zoneName)).map(renderHeadcount)}
      </Panel>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: GAP.lg, paddingBottom: GAP.section } });
