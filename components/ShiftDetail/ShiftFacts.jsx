import { ROLE_LABELS } from '../../rules/roles';
import { formatDuration, formatTimeRelativeTo, getDurationMs } from '../../rules/time';
import { formatShiftTimes } from '../../utils/shifts';
import { joinParts } from '../../utils/text';
import { ListItem, Panel } from '../common';

export function ShiftFacts({ shift }) {
  const briefingStatus = shift.briefedAt
    ? `Briefed at ${formatTimeRelativeTo(shift.briefedAt, shift.start)}`
    : 'Not briefed yet';
  return (
    <Panel isList>
      <ListItem
        icon="location-outline"
        overline="Post"
        title={shift.postName}
        subtitle={joinParts(shift.zoneName, shift.floorLabel)}
      />
      <ListItem
        icon="time-outline"
        overline="Times"
        title={formatShiftTimes(shift)}
        subtitle={joinParts(formatDuration(getDurationMs(shift)), ROLE_LABELS[shift.role])}
      />
      <ListItem
        icon="people-outline"
        overline="Captain"
        title={shift.captainName}
        subtitle={`Team: ${shift.teamName}`}
      />
      <ListItem
        icon="megaphone-outline"
        tone={shift.briefedAt ? 'good' : 'brand'}
        overline="Briefing"
        title={briefingStatus}
      />
    </Panel>
  );
}
