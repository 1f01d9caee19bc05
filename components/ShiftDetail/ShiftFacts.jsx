import { useNavigation } from '@react-navigation/native';
import { ROLE_LABELS } from '../../rules/roles';
import { formatDuration, getDurationMs } from '../../rules/time';
import { formatShiftTimes } from '../../rules/shiftText';
import { formatBriefingStatus } from '../../utils/shifts';
import { joinParts } from '../../utils/text';
import { IconWell, ListItem, Panel } from '../common';

function Fact({ icon, tone, ...itemProps }) {
  return <ListItem leading={<IconWell icon={icon} tone={tone} />} {...itemProps} />;
}

export function ShiftFacts({ shift }) {
  const navigation = useNavigation();
  const documentProps = shift.briefingFileId && {
    subtitle: 'Read the PDF',
    onPress: () => navigation.navigate('ShiftBriefing', { shiftId: shift.id }),
  };
  return (
    <Panel isList>
      <Fact
        icon="location-outline"
        overline={`Post at ${shift.venueName}`}
        title={shift.postName}
        subtitle={joinParts(shift.zoneName, shift.floorLabel)}
      />
      <Fact
        icon="time-outline"
        overline="Times"
        title={formatShiftTimes(shift)}
        subtitle={joinParts(formatDuration(getDurationMs(shift)), ROLE_LABELS[shift.role])}
      />
      <Fact
        icon="people-outline"
        overline="Captain"
        title={shift.captainName}
        subtitle={`Team: ${shift.teamName}`}
      />
      <Fact
        icon="reader-outline"
        tone={shift.briefedAt ? 'good' : 'brand'}
        overline="Briefing"
        title={formatBriefingStatus(shift)}
        {...documentProps}
      />
    </Panel>
  );
}
