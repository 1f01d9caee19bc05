import { useState } from 'react';
import { formatTimeRelativeTo } from '../../rules/time';
import { OUTSTANDING_SECTIONS } from '../../utils/readiness';
import { formatCount, joinParts } from '../../utils/text';
import { Chip, ListItem, Panel, PanelSegment, Sheet, StyledText, VirtualList } from '../common';

function RecordedItemsSheet({ outstanding, onClose }) {
  const renderItem = ({ item, index }) => (
    <PanelSegment isFirst={index === 0} isLast={index === outstanding.length - 1}>
      <ListItem
        overline={OUTSTANDING_SECTIONS[item.type].title}
        title={<StyledText>{item.text}</StyledText>}
      />
    </PanelSegment>
  );
  return (
    <Sheet title="Outstanding at sign-off" scrolls={false} onClose={onClose}>
      <VirtualList
        data={outstanding}
        renderItem={renderItem}
        keyExtractor={(item, index) => String(index)}
      />
    </Sheet>
  );
}

export function SignOffList({ signOffs, now }) {
  const [listedItems, setListedItems] = useState(null);
  if (signOffs.length === 0) return null;

  function renderSignOff({ id, actorName, occurredAt, outstanding, reason, isPending }) {
    const isClear = outstanding.length === 0;
    const summary = `${isClear ? 'Nothing' : formatCount(outstanding.length, 'item')} outstanding`;
    return (
      <ListItem
        key={id}
        icon="checkmark-done"
        tone="good"
        title={`Signed off by ${actorName}, ${formatTimeRelativeTo(occurredAt, now)}`}
        subtitle={joinParts(summary, reason)}
        trailing={isPending && <Chip label="Not sent yet" tone="info" />}
        onPress={isClear ? undefined : () => setListedItems(outstanding)}
      />
    );
  }

  return (
    <>
      <Panel isList>{signOffs.map(renderSignOff)}</Panel>
      {listedItems && (
        <RecordedItemsSheet outstanding={listedItems} onClose={() => setListedItems(null)} />
      )}
    </>
  );
}
