import { FlashList } from '@shopify/flash-list';
import { Activity } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { GAP } from '../../constants/tokens';
import { useIsScreenFocused } from '../../hooks/common/useIsScreenFocused';

const SCROLL_ANCHORING = { disabled: true };

/** A FlashList with the app's defaults. Use it inside `<Page scrolls={false}>`. */
export function VirtualList({ header, empty, footer, ...props }) {
  // In a browser, rows of a covered screen measure 0 high, so FlashList would render all of them.
  const isCovered = !useIsScreenFocused() && Platform.OS === 'web';
  return (
    <Activity mode={isCovered ? 'hidden' : 'visible'}>
      <FlashList
        tabIndex={0}
        keyExtractor={(item) => item.key ?? item.id}
        getItemType={(item) => item.type}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        ListFooterComponent={footer}
        {...props}
      />
    </Activity>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: GAP.section } });
