import { memo } from 'react';
import { VirtualList } from './VirtualList';

const haveSameKeys = (previous, next) =>
  previous.data.length === next.data.length &&
  previous.data.every((item, index) => item.key === next.data[index].key);

/**
 * A VirtualList that re-renders, and so re-measures its cells, only when the keys of `data` change.
 * Its cells, header and footer must read every other changing value from a context.
 */
export const KeyedList = memo(VirtualList, haveSameKeys);
