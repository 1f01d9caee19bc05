import { StyleSheet, View } from 'react-native';
import { GAP, MIN_HEIGHT } from '../../constants/tokens';
import { listSelectableRows } from '../../hooks/control/useRotaList';
import { formatNumber } from '../../rules/schemas/fields';
import { joinParts } from '../../utils/text';
import { Chip, Column, IconButton, Row, StyledText, Tappable } from '../common';
import { CheckMark } from './CheckMark';

const formatFilledCount = ({ filled, needed }) =>
  needed === 0 ? 'No slots' : `${formatNumber(filled)} of ${formatNumber(needed)} filled`;

function getFilledTone({ open, needed }) {
  if (needed === 0) return 'neutral';
  return open === 0 ? 'good' : 'caution';
}

/** A checkbox that selects every one of `rows`. */
function SectionCheckbox({ name, rows, selectedIds, onToggleRows, children }) {
  const selectableRows = listSelectableRows(rows);
  const isDisabled = selectableRows.length === 0;
  const isChecked = !isDisabled && selectableRows.every((row) => selectedIds.has(row.id));
  return (
    <Tappable
      role="checkbox"
      aria-label={`All slots at ${name}`}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onToggleRows(rows)}
      style={styles.checkbox}
    >
      <View style={isDisabled && styles.disabled}>
        <CheckMark isChecked={isChecked} />
      </View>
      {children}
    </Tappable>
  );
}

export function ZoneHeading({ item: { name, floorLabel, rows, counts }, ...selectionProps }) {
  const filledCount = formatFilledCount(counts);
  return (
    <Row style={styles.zone}>
      <SectionCheckbox name={joinParts(name, filledCount)} rows={rows} {...selectionProps}>
        <Row flex={1} gap={null} wraps style={styles.zoneText}>
          <StyledText variant="section">{name}</StyledText>
          <StyledText variant="support" color="second" style={styles.floor}>
            {floorLabel}
          </StyledText>
          <Chip label={filledCount} tone={getFilledTone(counts)} />
        </Row>
      </SectionCheckbox>
    </Row>
  );
}

export function PostHeading({ item, onOpenSheet, ...selectionProps }) {
  const { post, rows, counts, soleTeamName } = item;
  const details = joinParts(soleTeamName, post.critical && 'Critical', post.archived && 'Archived');
  const name = joinParts(post.name, formatFilledCount(counts), details);
  return (
    <Row gap={null}>
      <SectionCheckbox name={name} rows={rows} {...selectionProps}>
        <Column flex={1} gap={null}>
          <StyledText variant="bodyStrong">{post.name}</StyledText>
          <StyledText variant="support" color="second">
            <StyledText variant="support" color={getFilledTone(counts)} isNumeric>
              {formatFilledCount(counts)}
            </StyledText>
            {details && ` · ${details}`}
          </StyledText>
        </Column>
      </SectionCheckbox>
      {!post.archived && (
        <IconButton
          label={`Add slots at ${post.name}`}
          icon="add"
          onPress={() => onOpenSheet({ name: 'add', postId: post.id })}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.sm,
    minHeight: MIN_HEIGHT.button,
    paddingVertical: GAP.xs,
    paddingLeft: GAP.md + 1,
  },
  disabled: { opacity: 0.3 },
  zone: { paddingTop: GAP.md, paddingHorizontal: GAP.xs + 1 },
  zoneText: { columnGap: GAP.sm, rowGap: 2 },
  floor: { flexGrow: 1 },
});
