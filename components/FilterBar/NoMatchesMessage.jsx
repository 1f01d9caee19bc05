import { EmptyMessage } from '../common';

export function NoMatchesMessage({ title = 'Nobody matches', onClear }) {
  const action = { label: 'Clear filters', tone: 'brand', onPress: onClear };
  return <EmptyMessage icon="search" title={title} action={action} />;
}
