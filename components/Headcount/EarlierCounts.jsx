import { memo } from 'react';
import { computeOccupancy } from '../../rules/headcounts';
import { formatNumber } from '../../rules/schemas/fields';
import { formatTimeRelativeTo } from '../../rules/time';
import { formatHeadcountAge } from '../../utils/headcounts';
import { joinParts } from '../../utils/text';
import { Chip, ListItem, Panel } from '../common';

export const EarlierCounts = memo(function EarlierCounts({ zone, now }) {
  return (
    <Panel title="Earlier counts" isList>
      {[...zone.headcounts].reverse().map((headcount) => {
        const { level } = computeOccupancy({ capacity: zone.capacity, ...headcount });
        return (
          <ListItem
            key={headcount.id}
            title={`${formatNumber(headcount.count)} at ${formatTimeRelativeTo(headcount.at, now)}`}
            subtitle={joinParts(
              headcount.userName,
              formatHeadcountAge(headcount, now),
              headcount.isPending && 'Not sent yet',
            )}
            trailing={level === 'over' && <Chip label="Over capacity" tone="danger" />}
          />
        );
      })}
    </Panel>
  );
});
