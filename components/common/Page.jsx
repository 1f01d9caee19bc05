import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, WIDTH } from '../../constants/tokens';
import { useIsScreenFocused } from '../../hooks/common/useIsScreenFocused';
import { useIsWide } from '../../hooks/common/useIsWide';
import { RoutesContext } from '../../hooks/common/useMenu';
import { usePalette } from '../../hooks/common/usePalette';
import { PageHeader } from './PageHeader';
import { SyncBanner } from './SyncBanner';

/**
 * The frame of a signed-in screen. `isFullWidth` lifts the column width limit. Pass
 * `scrolls={false}` when the content is a VirtualList or a plan. `footer` stays above the keyboard.
 */
export function Page({
  title,
  subtitle,
  actions,
  footer,
  isFullWidth,
  scrolls = true,
  scrollRef,
  children,
}) {
  const { page } = usePalette();
  const insets = useSafeAreaInsets();
  const routes = useContext(RoutesContext);
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const isWide = useIsWide();
  // In a browser, a covered tab stays in the DOM, where the Tab key would still reach it.
  const isCovered = !useIsScreenFocused();
  const columnStyle = [styles.column, { maxWidth: isFullWidth ? WIDTH.widePage : WIDTH.column }];
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isTab && !isWide ? 0 : insets.bottom,
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: page }]}>
      <View role="main" inert={isCovered} style={[styles.fill, safeAreaStyle]}>
        {Boolean(title) && (
          <View style={columnStyle}>
            <PageHeader
              title={title}
              subtitle={subtitle}
              actions={actions}
              hasBackButton={!isTab}
            />
          </View>
        )}
        <View style={columnStyle}>
          {routes.map(({ name, Banner }) => Banner && <Banner key={name} />)}
        </View>
        {scrolls ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="interactive"
            contentContainerStyle={[columnStyle, styles.scrollContent]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, columnStyle, styles.fixedContent]}>{children}</View>
        )}
        <SyncBanner />
        {footer && <View style={[columnStyle, styles.footer]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { alignSelf: 'center', width: '100%', paddingHorizontal: GAP.lg },
  scrollContent: { gap: GAP.lg, paddingBottom: GAP.section },
  fixedContent: { gap: GAP.md },
  footer: { gap: GAP.sm, paddingTop: GAP.sm, paddingBottom: GAP.md },
});
