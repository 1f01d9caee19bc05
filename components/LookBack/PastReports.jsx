import { ScrollView, StyleSheet } from 'react-native';
import { GAP } from '../../constants/tokens';
import { compareText } from '../../rules/collections';
import { computeOccupancy } from '../../rules/headcounts';
import { formatNumber } from '../../rules/schemas/fields';
import { formatTimeRelativeTo } from '../../rules/time';
import {
  formatConcernPlace,
  getCategoryIcon,
  getConcernChip,
  getConcernTone,
} from '../../utils/concerns';
import { wasReceivedAfter } from '../../utils/lookBack';
import { joinParts } from '../../utils/text';
import { Chip, ListItem, Panel, Row, StyledText } from '../common';
import { OccupancyChip } from '../Headcount/OccupancyChip';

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
      icon={getCategoryIcon(concern.category)}
      tone={getConcernTone(concern)}
      title={joinParts(concern.urgent && 'Urgent', concern.category)}
      subtitle={joinParts(formatConcernPlace(concern), formatRecordTime(concern, at))}
      onPress={() => onPressConcern(concern)}
    >
      <StyledText variant="support" numberOfLines={3}>
        {concern.description}
      </StyledText>
      <Row>
        <Chip {...getConcernChip(concern)} />
      </Row>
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
          <OccupancyChip occupancy={computeOccupancy(headcount)} />
        </>
      }
    />
  );

  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <Panel
        title="Unresolved concerns"
        subtitle={concerns.length === 0 && 'None at this time.'}
        isList
      >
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
