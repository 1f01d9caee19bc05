import { StyleSheet, View } from 'react-native';
import { BRAND, PALETTES } from '../../constants/palettes';
import { CORNER, GAP, HEADER_TEXT_LIMITS, MIN_HEIGHT } from '../../constants/tokens';
import { useNow } from '../../hooks/common/useNow';
import { useOpenConcerns, useShowConcern } from '../../hooks/control/useOpenConcerns';
import { compareOldestFirst, formatAge, formatConcernHeadline } from '../../utils/concerns';
import { joinParts } from '../../utils/text';
import { Column, Icon, StyledText, Tappable } from '../common';

/** Names the oldest urgent concern that nobody has acknowledged. */
export function UrgentConcernBanner() {
  const now = useNow();
  const showConcern = useShowConcern();
  const urgentConcerns = (useOpenConcerns() ?? []).filter(({ urgent }) => urgent);
  const [concern, ...others] = urgentConcerns.sort(compareOldestFirst);
  if (!concern) return null;

  return (
    <View role="alert" aria-live="assertive">
      <Tappable onPress={() => showConcern(concern)} style={styles.banner}>
        <Icon name="alert-circle" size={24} color={BRAND.white} />
        <Column flex={1} gap={null}>
          <StyledText variant="bodyStrong" color={BRAND.white} {...HEADER_TEXT_LIMITS}>
            {formatConcernHeadline(concern)}
          </StyledText>
          <StyledText variant="support" color={BRAND.white} {...HEADER_TEXT_LIMITS}>
            {joinParts(
              'Not acknowledged',
              formatAge(concern.createdAt, now),
              others.length > 0 && `${others.length} more`,
            )}
          </StyledText>
        </Column>
        <Icon name="chevron-forward" color={BRAND.white} />
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.md,
    minHeight: MIN_HEIGHT.largeButton,
    marginVertical: GAP.sm,
    paddingVertical: GAP.sm,
    paddingHorizontal: GAP.md,
    borderRadius: CORNER.field,
    // Solid red in both colour schemes, so that it can be seen across a room.
    backgroundColor: PALETTES.light.tones.danger.ink,
  },
});
