import { formatConcernPlace } from '../../utils/concerns';
import { Icon, ListItem, Panel, StyledText } from '../common';

/** Says where the pin is, because the plan is below the fold on a phone. */
export function PinSummary({ location: { hasPin, floor, nearestPost }, onPress }) {
  const title = hasPin
    ? formatConcernPlace({ postName: nearestPost?.name, floorLabel: floor.label })
    : 'No pin on the plan yet';
  return (
    <Panel isList>
      <ListItem
        leading={<Icon name="location" color={hasPin ? 'brand' : 'caution'} />}
        title={title}
        trailing={
          <StyledText variant="label" color="brand">
            {hasPin ? 'Change' : 'Place it'}
          </StyledText>
        }
        hasChevron={false}
        onPress={onPress}
      />
    </Panel>
  );
}
