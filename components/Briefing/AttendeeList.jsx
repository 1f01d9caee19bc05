import { memo } from 'react';
import { formatTimeRelativeTo } from '../../rules/time';
import { joinParts } from '../../utils/text';
import { formatTabardNumber } from '../../utils/users';
import { EmptyMessage, PanelSegment, Portrait, VirtualList } from '../common';
import { BriefingSetup } from './BriefingSetup';
import { CheckboxItem } from './CheckboxItem';

function describeMemberStatus({ briefedAt, hasArrived }, now) {
  if (briefedAt) return `Briefed ${formatTimeRelativeTo(briefedAt, now)}`;
  return hasArrived ? 'Arrived' : 'Not here';
}

const AttendeeRow = memo(function AttendeeRow({
  member,
  now,
  isChecked,
  onToggle,
  ...segmentProps
}) {
  return (
    <PanelSegment {...segmentProps}>
      <CheckboxItem
        leading={<Portrait name={member.name} photoUrl={member.photoUrl} />}
        title={member.name}
        subtitle={joinParts(formatTabardNumber(member), describeMemberStatus(member, now))}
        isChecked={isChecked}
        onPress={() => onToggle(member.id)}
      />
    </PanelSegment>
  );
});

/** `briefing` is the result of useBriefing. */
export function AttendeeList({ briefing }) {
  const members = [
    ...briefing.members.filter((member) => !member.briefedAt),
    ...briefing.members.filter((member) => member.briefedAt),
  ];

  const renderMember = ({ item: member, index }) => (
    <AttendeeRow
      member={member}
      now={briefing.now}
      isChecked={briefing.attendeeIds.includes(member.id)}
      isFirst={index === 0}
      isLast={index === members.length - 1}
      onToggle={briefing.toggleAttendee}
    />
  );

  return (
    <VirtualList
      data={members}
      renderItem={renderMember}
      header={<BriefingSetup briefing={briefing} />}
      empty={
        <EmptyMessage
          icon="people-outline"
          title="Choose a team"
          message="Its stewards appear here, ready to tick."
        />
      }
    />
  );
}
