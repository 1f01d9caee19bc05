import { StyleSheet, View } from 'react-native';
import { EmptyMessage } from '../common';

export function FullScreenMessage({ title, message, onRetry }) {
  return (
    <View role="alert" style={styles.container}>
      <EmptyMessage
        icon="alert-circle-outline"
        tone="caution"
        title={title}
        message={message}
        action={{ label: 'Try again', icon: 'refresh', onPress: onRetry }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, justifyContent: 'center' } });
