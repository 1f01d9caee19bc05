import { StyleSheet } from 'react-native';
import { formatConcernPlace } from '../../utils/concerns';
import { Icon, Panel, Row, StyledText, Tappable } from '../common';

/** Says where the pin is, because the plan is below the fold on a phone. */
export function PinSummary({ location: { hasPin, floor, nearestPost }, onPress }) {
  const title = hasPin
    ? formatConcernPlace({ postName: nearestPost?.name, floorLabel: floor.label })
    : 'No pin on the plan yet';
  return (
    <Tappable onPress={onPress}>
      <Panel>
        <Row>
          <Icon name="location" color={hasPin ? 'brand' : 'caution'} />
          <StyledText variant="bodyStrong" numberOfLines={2} style={styles.title}>
            {title}
          </StyledText>
          <StyledText variant="label" color="brand">
            {hasPin ? 'Change' : 'Place it'}
          </StyledText>
        </Row>
      </Panel>
    </Tappable>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
