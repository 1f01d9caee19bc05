import { StyleSheet } from 'react-native';
import { CORNER, GAP } from '../../constants/tokens';
import { usePalette } from '../../hooks/common/usePalette';
import { TONE_ICONS } from '../../utils/tones';
import { Button } from './Button';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { StyledText } from './StyledText';

/** Renders nothing without a `title` or `message`. `action` is optional Button props. */
export function Notice({
  title,
  message,
  tone = 'info',
  icon = TONE_ICONS[tone],
  action,
  children,
}) {
  const { fill, edge } = usePalette().tones[tone];
  if (!title && !message) return null;
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      align="flex-start"
      style={[styles.notice, { backgroundColor: fill, borderColor: edge }]}
    >
      <Icon name={icon} color={tone} />
      <Column flex={1} gap="xs">
        {Boolean(title) && (
          <StyledText variant="bodyStrong" color={tone}>
            {title}
          </StyledText>
        )}
        {Boolean(message) && <StyledText color={tone}>{message}</StyledText>}
        {children}
        {action && <Button size="small" style={styles.action} {...action} />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: GAP.md, borderRadius: CORNER.field, borderWidth: 1 },
  action: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: GAP.xs },
});
