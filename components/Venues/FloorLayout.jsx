import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { GAP } from '../../constants/tokens';
import { useIsWide } from '../../hooks/common/useIsWide';
import { abbreviatePostName, listFloorPosts } from '../../utils/venues';
import { Column, IconButton, Row } from '../common';
import { FloorSwitcher, PlanView } from '../Plan';
import { DocumentPanel } from '../Setup';
import { ZoneList } from './ZoneList';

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
      <FloorSwitcher floors={detail.floors} value={floor.id} onChange={detail.selectFloor} />
      <PlanView
        floor={floor}
        pins={pins}
        caption={
          hasZones
            ? 'Tap the plan to add a post, or a pin to edit or move it.'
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
          : 'A JPEG, PNG or WebP, up to 10 MB.'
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
    const header = (
      <>
        <PostPlan detail={detail} style={styles.stackedPlan} />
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
  stackedPlan: { height: 320 },
  widePlan: { flex: 1 },
  planColumn: { paddingBottom: GAP.lg },
  listColumn: { width: 360 },
});
