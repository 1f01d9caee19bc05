import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { GAP } from '../../constants/tokens';
import { useIsWide } from '../../hooks/common/useIsWide';
import { abbreviatePostName, listFloorPosts } from '../../utils/venues';
import { Button, Column, Heading, IconButton, Row } from '../common';
import { FloorSwitcher, PlanView } from '../Plan';
import { DocumentPanel } from '../Setup';
import { ZoneList } from './ZoneList';

const STACKED_PLAN_ASPECT_RATIO = 1.5;

function PostPlan({ detail, style }) {
  const { floor, openEditor } = detail;
  const hasZones = detail.zones.length > 0;
  const pins = useMemo(
    () =>
      listFloorPosts(floor).map((post) => ({
        ...post,
        label: `${post.name} on the plan`,
        text: abbreviatePostName(post.name),
        onPress: () => openEditor({ post }),
      })),
    [floor, openEditor],
  );
  return (
    <>
      <Heading
        title="Floors"
        action={<Button label="Add floor" tone="brand" size="small" onPress={detail.addFloor} />}
      />
      <FloorSwitcher floors={detail.floors} value={floor.id} onChange={detail.selectFloor} />
      <PlanView
        floor={floor}
        pins={pins}
        caption={
          hasZones
            ? 'Tap to add a post, or tap a pin to edit it.'
            : 'Add a zone, then tap here to place posts.'
        }
        onPressPlan={hasZones ? detail.addPostAt : undefined}
        style={style}
      />
    </>
  );
}

/** The selected floor's plan and zones: side by side on a wide screen, otherwise stacked. */
export function FloorLayout({ detail }) {
  const isWide = useIsWide();
  const { width, height } = useWindowDimensions();
  const { floor } = detail;
  const floorPanel = (
    <DocumentPanel
      key={floor.id}
      fileKind="plan"
      record={floor}
      title={floor.label}
      subtitle={
        floor.planFileId
          ? 'Pins stay in place if you replace the plan.'
          : 'No plan yet. A JPEG, PNG or WebP of up to 10 MB.'
      }
      action={
        <IconButton
          label="Edit floor"
          icon="create-outline"
          onPress={() => detail.openEditor({ floor })}
        />
      }
    />
  );

  if (!isWide) {
    const planHeight = Math.min(width, height) / STACKED_PLAN_ASPECT_RATIO;
    const header = (
      <>
        <PostPlan detail={detail} style={[styles.stackedPlan, { height: planHeight }]} />
        {floorPanel}
      </>
    );
    return <ZoneList detail={detail} header={header} />;
  }
  return (
    <Row flex={1} align="stretch" gap="lg">
      <Column flex={1} style={styles.planColumn}>
        <PostPlan detail={detail} style={styles.widePlan} />
      </Column>
      <Column style={styles.listColumn}>
        <ZoneList detail={detail} header={floorPanel} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  stackedPlan: { minHeight: 320 },
  widePlan: { flex: 1 },
  planColumn: { paddingBottom: GAP.lg },
  listColumn: { width: 360 },
});
