import { useTeamCounts } from '../../hooks/captain/useCaptainSummaries';
import { formatNumber } from '../../rules/schemas/fields';
import { formatInterval } from '../../rules/time';
import { joinParts } from '../../utils/text';
import {
  Chip,
  Column,
  LoadingRows,
  MenuTiles,
  Meter,
  Panel,
  QueryBoundary,
  Row,
  StyledText,
} from '../common';

export function CaptainDashboard({ event, title }) {
  const { query, counts } = useTeamCounts(event.id);
  return (
    <>
      <QueryBoundary query={query} placeholder={<LoadingRows rowCount={2} />}>
        {() => (
          <Panel
            title={title}
            subtitle={joinParts(event.venueName, event.start && formatInterval(event))}
          >
            <Column gap="sm">
              <Row gap="sm" justify="space-between" wraps>
                <Row gap="sm" align="baseline">
                  <StyledText variant="hero" isNumeric>
                    {formatNumber(counts.onPost)}
                  </StyledText>
                  <StyledText color="second">of {formatNumber(counts.all)} on post</StyledText>
                </Row>
                {counts.late > 0 && <Chip label={`${counts.late} late`} tone="danger" />}
              </Row>
              <Meter
                label="Stewards on post"
                fraction={counts.onPost / (counts.all || 1)}
                tone="good"
              />
            </Column>
          </Panel>
        )}
      </QueryBoundary>
      <MenuTiles menuName="captain" params={{ eventId: event.id }} />
    </>
  );
}
