import { StyleSheet } from 'react-native';
import { GAP } from '../../constants/tokens';
import { Button } from './Button';
import { IconWell } from './Icon';
import { Column } from './Layout';
import { StyledText } from './StyledText';

/** `action` is optional Button props. */
export function EmptyMessage({ icon, tone, title, message, action }) {
  return (
    <Column align="center" gap="lg" style={styles.container}>
      <IconWell icon={icon} tone={tone} size={56} />
      <Column align="center" gap="xs">
        <StyledText variant="section" isCentred>
          {title}
        </StyledText>
        {Boolean(message) && (
          <StyledText color="second" isCentred>
            {message}
          </StyledText>
        )}
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    paddingVertical: GAP.xxl,
    paddingHorizontal: GAP.lg,
  },
});
