import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { GAP, HEADER_TEXT_LIMITS, MIN_HEIGHT } from '../../constants/tokens';
import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { StyledText } from './StyledText';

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
        <StyledText role="heading" aria-level={1} variant="name" {...HEADER_TEXT_LIMITS}>
          {title}
        </StyledText>
        {Boolean(subtitle) && (
          <StyledText variant="support" color="second" {...HEADER_TEXT_LIMITS}>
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
