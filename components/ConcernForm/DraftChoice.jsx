import { formatDate } from '../../rules/time';
import { formatConcernPlace } from '../../utils/concerns';
import { joinParts } from '../../utils/text';
import { Button, Column, Panel, StyledText } from '../common';

/** Shown instead of the form when a restored draft is not at the default event and pin. */
export function DraftChoice({ values, location, draftChoice }) {
  const { event, floor, hasPin, nearestPost } = location;
  const locationText = joinParts(
    event?.name ?? 'An earlier event',
    event && formatDate(event.date),
    hasPin && formatConcernPlace({ postName: nearestPost?.name, floorLabel: floor.label }),
  );
  const contentText = joinParts(
    values.urgent && 'Urgent',
    values.category,
    values.photoFileId && 'Photo',
    values.description,
  );

  return (
    <Panel title="You have an unfinished report" subtitle={locationText}>
      {Boolean(contentText) && <StyledText numberOfLines={4}>{contentText}</StyledText>}
      <Column gap="sm">
        <Button label="Finish that report" tone="brand" onPress={draftChoice.keepDraft} />
        <Button
          label="Delete it and start a new one"
          tone="danger"
          onPress={draftChoice.discardDraft}
        />
      </Column>
    </Panel>
  );
}
