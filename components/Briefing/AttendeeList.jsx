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

/** `briefing` is the result of useBriefing. */
export function AttendeeList({ briefing }) {
  const members = [
    ...briefing.members.filter((member) => !member.briefedAt),
    ...briefing.members.filter((member) => member.briefedAt),
  ];

  const renderMember = ({ item: member, index }) => (
    <PanelSegment isFirst={index === 0} isLast={index === members.length - 1}>
      <CheckboxItem
        leading={
          <Portrait
            name={member.name}
            photoUrl={member.photoUrl}
            tone={member.briefedAt ? 'good' : 'brand'}
          />
        }
        title={member.name}
        subtitle={joinParts(formatTabardNumber(member), describeMemberStatus(member, briefing.now))}
        isChecked={briefing.attendeeIds.includes(member.id)}
        onPress={() => briefing.toggleAttendee(member.id)}
      />
    </PanelSegment>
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
