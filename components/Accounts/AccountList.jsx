import { useEffect, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { usePalette } from '../../hooks/common/usePalette';
import { Column, PanelSegment, PastRecordsFooter, VirtualList } from '../common';
import { NoMatchesMessage } from '../FilterBar';
import { AccountListItem, AccountTableHeader, AccountTableRow } from './AccountRow';

// The window width at which the table fits between the side bar and the detail column.
const MIN_TABLE_WINDOW_WIDTH = 1280;

export function AccountList({
  users,
  past,
  filters,
  selectedUser,
  header,
  onSelect,
  onClearFilters,
}) {
  const { tones } = usePalette();
  const listRef = useRef(null);
  const isTable = useWindowDimensions().width >= MIN_TABLE_WINDOW_WIDTH;
  const RowComponent = isTable ? AccountTableRow : AccountListItem;

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [filters]);

  const renderItem = ({ item: user, index }) => (
    <PanelSegment isFirst={index === 0} isLast={index === users.length - 1}>
      <View style={user.id === selectedUser?.id && { backgroundColor: tones.brand.fill }}>
        <RowComponent user={user} onPress={() => onSelect(user.id)} />
      </View>
    </PanelSegment>
  );

  return (
    <Column flex={1} gap={null}>
      {isTable && users.length > 0 && <AccountTableHeader />}
      <VirtualList
        ref={listRef}
        data={users}
        renderItem={renderItem}
        header={header}
        empty={past.isLoaded ? <NoMatchesMessage onClear={onClearFilters} /> : null}
        footer={<PastRecordsFooter past={past} subject="deactivated accounts" isSpaced />}
      />
    </Column>
  );
}
