import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { GAP, MIN_HEIGHT } from '../../constants/tokens';
import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { StyledText } from './StyledText';

// The header does not scroll, so larger text would leave no room for the content.
const TEXT_LIMITS = { numberOfLines: 2, maxFontSizeMultiplier: 1.3 };

export function PageHeader({ title, subtitle, actions, hasBackButton }) {
  const navigation = useNavigation();
  return (
    <Row gap="sm" style={styles.header}>
      {hasBackButton && (
        <IconButton
          label="Back"
          icon="chevron-back"
          onPress={navigation.goBack}
          style={styles.backButton}
        />
      )}
      <Column flex={1} gap={null}>
        <StyledText role="heading" aria-level={1} variant="name" {...TEXT_LIMITS}>
          {title}
        </StyledText>
        {Boolean(subtitle) && (
          <StyledText variant="support" color="second" {...TEXT_LIMITS}>
            {subtitle}
          </StyledText>
        )}
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_HEIGHT.target + GAP.section, paddingVertical: GAP.md },
  backButton: { marginLeft: -GAP.md, marginRight: -GAP.sm },
});
