import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GAP, TEXT_STYLES } from '../../constants/tokens';
import { useIsNarrow } from '../../hooks/common/useIsNarrow';
import { Column, Portrait, Row } from '../common';

// What the page margins, portrait, name outline and status button take from the window's width.
const WIDTH_BESIDE_NAME = 228;
const AVERAGE_LETTER_WIDTH = 0.6 * TEXT_STYLES.bodyStrong.fontSize;

const getLongestWordLength = (name) => Math.max(...name.split(/[ -]/).map((word) => word.length));

/** Gives the name a line of its own if the text is large or the name would break mid-word. */
export function MemberLayout({ row, nameButton, details, statusButton }) {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrow();
  const wordWidth = getLongestWordLength(row.name) * AVERAGE_LETTER_WIDTH * fontScale;
  const isStacked = isNarrow || wordWidth > width - WIDTH_BESIDE_NAME;

  return (
    <>
      {isStacked && <View style={styles.nameLine}>{nameButton}</View>}
      <Row gap={null} style={isStacked && styles.belowName}>
        {!isNarrow && <Portrait name={row.name} photoUrl={row.photoUrl} size={48} />}
        <Column flex={1} gap={null} align="flex-start" style={!isNarrow && styles.besidePortrait}>
          {!isStacked && nameButton}
          {details}
        </Column>
        {statusButton}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  nameLine: { alignItems: 'flex-start', paddingTop: GAP.sm, paddingRight: GAP.md },
  belowName: { paddingBottom: GAP.sm },
  besidePortrait: { paddingLeft: GAP.md, paddingTop: GAP.xs, paddingBottom: GAP.sm + 2 },
});
