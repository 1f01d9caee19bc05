import { createContext, memo, useContext } from 'react';
import { formatTimeRelativeTo } from '../../rules/time';
import { joinParts } from '../../utils/text';
import { formatTabardNumber } from '../../utils/users';
import { EmptyMessage, KeyedList, PanelSegment, Portrait } from '../common';
import { BriefingSetup } from './BriefingSetup';
import { CheckboxItem } from './CheckboxItem';

const BriefingContext = createContext(null);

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

function AttendeeCell({ index }) {
  const { members, now, attendeeIds, toggleAttendee } = useContext(BriefingContext);
  return (
    <AttendeeRow
      member={members[index]}
      now={now}
      isChecked={attendeeIds.includes(members[index].id)}
      isFirst={index === 0}
      isLast={index === members.length - 1}
      onToggle={toggleAttendee}
    />
  );
}

function ListHeader() {
  return <BriefingSetup briefing={useContext(BriefingContext)} />;
}

/** `briefing` is the result of useBriefing. */
export function AttendeeList({ briefing }) {
  return (
    <BriefingContext value={briefing}>
      <KeyedList
        data={briefing.members.map(({ id }) => ({ key: id }))}
        renderItem={({ index }) => <AttendeeCell index={index} />}
        header={<ListHeader />}
        empty={
          <EmptyMessage
            icon="people-outline"
            title="Choose a team"
            message="Its stewards appear here, ready to tick."
          />
        }
      />
    </BriefingContext>
  );
}
