import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { GAP, MAX_FIXED_FONT_SCALE } from '../../constants/tokens';
import { Column, Logo, StyledText } from '../common';

export function SignedOutPage({ title, subtitle, children }) {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <SafeAreaView role="main" style={styles.fill}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Column align="center" style={styles.header}>
            <Logo size={72} />
            <StyledText
              role="heading"
              aria-level={1}
              variant="hero"
              maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
              isCentred
            >
              {title}
            </StyledText>
            <StyledText color="second" isCentred>
              {subtitle}
            </StyledText>
          </Column>
          {children}
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 440,
    gap: GAP.lg,
    padding: GAP.lg,
  },
  header: { marginBottom: GAP.sm },
});
