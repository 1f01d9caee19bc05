import { useNavigation } from '@react-navigation/native';
import { useRotaSuggestion } from '../../hooks/control/useRotaSuggestion';
import { groupBy } from '../../rules/collections';
import { describeSlot, getAssigneeName } from '../../utils/rotaRows';
import { formatCount } from '../../utils/text';
import { Button, Chip, EmptyMessage, ListItem, QueryBoundary } from '../common';
import { GroupedListSheet } from './GroupedList';

const renderOpenSlots = ({ id, count }) => (
  <ListItem title={id} trailing={<Chip label={formatCount(count, 'slot')} tone="caution" />} />
);

/** One section per reason, with one record per post and interval. */
const buildUnfilledSections = (unfilled, rota) =>
  [...groupBy(unfilled, ({ reason }) => reason)].map(([reason, items]) => {
    const itemsBySlot = groupBy(items, ({ row }) => describeSlot(row, rota));
    return {
      title: `${formatCount(items.length, 'slot')} left open`,
      subtitle: reason,
      records: [...itemsBySlot].map(([id, slotItems]) => ({ id, count: slotItems.length })),
      renderRecord: renderOpenSlots,
    };
  });

export function FillSheet({ rota, onStage, onClose }) {
  const navigation = useNavigation();
  const { query, proposals, unfilled } = useRotaSuggestion(rota);
  const openCount = proposals.length + unfilled.length;
  const stageProposals = () => onStage(proposals.map(({ id, userId }) => ({ id, userId })));
  const openAvailability = () =>
    navigation.navigate('EventAvailability', { eventId: rota.event.id });
  const hasProposals = proposals.length > 0;
  const sections = [
    ...buildUnfilledSections(unfilled, rota),
    {
      title: 'Proposed',
      subtitle: 'Each is available for the whole slot, licensed, free and rested.',
      records: proposals,
      renderRecord: (proposal) => (
        <ListItem
          title={getAssigneeName(proposal, rota)}
          subtitle={describeSlot(proposal.row, rota)}
        />
      ),
    },
  ];
  const footer = hasProposals ? (
    <Button
      label={`Use ${formatCount(proposals.length, 'proposal')}`}
      size="large"
      onPress={stageProposals}
    />
  ) : (
    <Button label="See who’s available" tone="brand" onPress={openAvailability} />
  );
  const result = `${proposals.length.toLocaleString('en-GB')} of ${formatCount(openCount, 'open slot')} can be filled.`;

  return (
    <GroupedListSheet
      title="Fill open slots"
      subtitle={
        openCount > 0 && (hasProposals ? `${result} Nobody is told until you save.` : result)
      }
      sections={sections}
      footer={openCount > 0 && footer}
      onClose={onClose}
    >
      <QueryBoundary query={query}>
        {() =>
          openCount === 0 && (
            <EmptyMessage
              icon="checkmark-circle-outline"
              tone="good"
              title="Every slot is filled"
            />
          )
        }
      </QueryBoundary>
    </GroupedListSheet>
  );
}
