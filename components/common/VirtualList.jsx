import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import { GAP } from '../../constants/tokens';

const SCROLL_ANCHORING = { disabled: true };

/** A FlashList with the app's defaults. Use it inside `<Page scrolls={false}>`. */
export function VirtualList({ header, empty, footer, ...props }) {
  return (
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
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: GAP.section } });
