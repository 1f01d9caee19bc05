import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, GAP, MIN_HEIGHT } from '../../constants/tokens';
import { usePalette } from '../../hooks/common/usePalette';
import { isUnseen } from '../../utils/rotaRecipients';
import { formatSlotTimes } from '../../utils/rotaRows';
import { joinParts } from '../../utils/text';
import { Column, IconButton, StyledText, Tappable } from '../common';
import { CheckMark } from './CheckMark';
import { WarningChips } from './WarningChips';

const STALE_WARNING = { label: 'Changed by someone else', tone: 'danger' };

function getStateLabel(row) {
  if (row.isPending) return 'Not sent yet';
  if (row.cancelled) return 'To cancel';
  if (row.isStaged) return 'Unsaved';
  return isUnseen(row) && !row.hasEnded ? 'Not seen' : null;
}

function getNameColour(row) {
  if (row.userId) return 'strong';
  return row.isUnfilledPart ? 'second' : 'caution';
}

function getTileStyle(row, isSelected, { page, fieldEdge, tones }) {
  const borderStyle = row.userId ? 'solid' : 'dashed';
  if (isSelected) return { backgroundColor: tones.brand.fill, borderColor: tones.brand.ink };
  if (row.isStaged) {
    return { borderStyle, backgroundColor: tones.info.fill, borderColor: tones.info.edge };
  }
  return row.userId
    ? { backgroundColor: page, borderColor: page }
    : { borderStyle, borderColor: fieldEdge };
}

export const SlotTile = memo(function SlotTile(props) {
  const { row, event, showsTeam, isSelected, onToggleRows, onOpenSheet } = props;
  const tileStyle = getTileStyle(row, isSelected, usePalette());
  const times = formatSlotTimes(row, event);
  const details = joinParts(times, showsTeam && row.teamName, getStateLabel(row));
  const warnings = row.isStale ? [STALE_WARNING, ...row.warnings] : row.warnings;

  return (
    <View style={[styles.tile, tileStyle]}>
      <Tappable
        role="checkbox"
        aria-label={joinParts(row.name, details, ...warnings.map(({ label }) => label))}
        aria-checked={isSelected}
        disabled={row.isPending}
        onPress={() => onToggleRows([row])}
        style={styles.checkbox}
      >
        <CheckMark isChecked={isSelected} />
        <Column flex={1} gap={null}>
          <StyledText
            variant="bodyStrong"
            color={getNameColour(row)}
            style={row.cancelled && styles.cancelled}
          >
            {row.name}
          </StyledText>
          <StyledText variant="support" color="second" isNumeric>
            {details}
          </StyledText>
          <WarningChips warnings={warnings} />
        </Column>
      </Tappable>
      {!row.userId && !row.cancelled && !row.isPending && !row.isUnfilledPart && (
        <IconButton
          label={`Assign ${row.postName}, ${times}`}
          icon="person-add-outline"
          onPress={() => onOpenSheet({ name: 'assign', row })}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: CORNER.well,
    borderWidth: 1,
  },
  checkbox: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.sm,
    minHeight: MIN_HEIGHT.button,
    paddingVertical: GAP.xs,
    paddingLeft: GAP.sm,
    paddingRight: GAP.xs,
  },
  cancelled: { textDecorationLine: 'line-through' },
});
