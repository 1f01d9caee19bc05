import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/tokens';
import { Button } from './Button';
import { Notice } from './Notice';

/**
 * Loads the next page of `past`, a usePastRecords result, or says why it failed. `subject` names the
 * records, such as "earlier events". `isSpaced` adds the gap that a VirtualList footer lacks.
 */
export function PastRecordsFooter({ past, subject, isSpaced }) {
  const { records, isLoading, isLoaded, error, refetch, loadMore } = past;
  if (isLoaded && !loadMore) return null;
  return (
    <View style={isSpaced && styles.spaced}>
      {error ? (
        <Notice
          tone="caution"
          title={`The ${subject} couldn’t be loaded`}
          message={error.message}
          action={{ label: 'Retry', icon: 'refresh', onPress: refetch }}
        />
      ) : (
        <Button
          label={records.length > 0 ? `Show more ${subject}` : `Show ${subject}`}
          tone="brand"
          isBusy={isLoading}
          onPress={loadMore}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ spaced: { paddingTop: GAP.md } });
