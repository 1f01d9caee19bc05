import { useNavigation } from '@react-navigation/native';
import { describeReopenedShifts, describeStaffing } from '../../utils/eventPlanning';
import { formatCount } from '../../utils/text';
import { Button, Notice, Panel, Sheet, StyledText } from '../common';
import { DatedListItem } from './DatedListItem';

/** `result` is the response of POST /events/:id/copies. */
export function CopyResultSheet({ result, onClose }) {
  const navigation = useNavigation();
  const { items, skippedShiftCount, captainlessTeamNames } = result;

  function openEvent(eventId) {
    onClose();
    navigation.push('EventDetail', { eventId });
  }

  return (
    <Sheet
      title={`${formatCount(items.length, 'event')} created`}
      footer={<Button label="Done" size="large" onPress={onClose} />}
      onClose={onClose}
    >
      {captainlessTeamNames.length > 0 && (
        <Notice
          tone="caution"
          title={`Choose a new captain for ${captainlessTeamNames.join(', ')}`}
          message="The last one can no longer lead a team, so you are named for now."
        />
      )}
      {skippedShiftCount > 0 && (
        <Notice
          tone="caution"
          message={`Left out: ${formatCount(skippedShiftCount, 'shift')} with an archived post or team.`}
        />
      )}
      <Panel isList>
        {items.map((event) => {
          const warning = describeReopenedShifts(event.reopenedCounts);
          return (
            <DatedListItem
              key={event.id}
              date={event.date}
              title={event.name}
              subtitle={describeStaffing(event)}
              onPress={() => openEvent(event.id)}
            >
              {warning && (
                <StyledText variant="support" color="caution">
                  {warning}
                </StyledText>
              )}
            </DatedListItem>
          );
        })}
      </Panel>
    </Sheet>
  );
}
