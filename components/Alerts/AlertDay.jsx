import { getLondonTime } from '../../rules/time';
import { formatRelativeDate } from '../../utils/shifts';
import { Chip, ListItem, Panel, Row, StyledText } from '../common';

const APPEARANCE_BY_TYPE = {
  'shift-changed': { icon: 'swap-horizontal', tone: 'brand' },
  'availability-requested': { icon: 'calendar-outline', tone: 'info' },
  'certificate-expiring': { icon: 'ribbon-outline', tone: 'caution' },
  'certificate-rejected': { icon: 'ribbon-outline', tone: 'danger' },
};

export function AlertDay({ date, alerts, newIds, now, onOpen }) {
  return (
    <Panel isList title={formatRelativeDate(date, now)}>
      {alerts.map((alert) => (
        <ListItem
          key={alert.id}
          {...APPEARANCE_BY_TYPE[alert.type]}
          title={alert.title}
          subtitle={alert.body}
          onPress={() => onOpen(alert)}
        >
          <Row gap="sm">
            <StyledText variant="support" color="faint" isNumeric>
              {getLondonTime(alert.createdAt)}
            </StyledText>
            {newIds.includes(alert.id) && <Chip label="New" tone="info" />}
          </Row>
        </ListItem>
      ))}
    </Panel>
  );
}
