import { useNavigation } from '@react-navigation/native';
import { buildStatusFigures } from '../../utils/board';
import { describeEventSchedule } from '../../utils/eventPlanning';
import { Button, Figures, Panel, Row } from '../common';

const buildStaffingFigures = ({ shiftCount = 0, filledCount = 0 }) => [
  { label: 'Needed', value: shiftCount },
  { label: 'Filled', value: filledCount, tone: 'good' },
  { label: 'Open slots', value: shiftCount - filledCount, tone: 'caution' },
];

/** Shows attendance if `statusCounts` is set, and otherwise how full the rota is. */
export function EventOverview({ event, isToday, statusCounts }) {
  const navigation = useNavigation();
  const openScreen = (routeName) => navigation.navigate(routeName, { eventId: event.id });
  return (
    <Panel
      title={`${isToday ? 'Today' : 'Next'}: ${event.name}`}
      subtitle={describeEventSchedule(event)}
    >
      <Figures
        figures={statusCounts ? buildStatusFigures(statusCounts) : buildStaffingFigures(event)}
      />
      <Row gap="sm" wraps>
        {isToday ? (
          <Button label="Open Live Board" size="small" onPress={() => openScreen('LiveBoard')} />
        ) : (
          <Button label="Open rota" size="small" onPress={() => openScreen('Rota')} />
        )}
        <Button
          label="Event details"
          tone="brand"
          size="small"
          onPress={() => openScreen('EventDetail')}
        />
      </Row>
    </Panel>
  );
}
