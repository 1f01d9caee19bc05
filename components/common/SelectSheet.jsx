import { useState } from 'react';
import { createSearchMatcher } from '../../rules/search';
import { EmptyMessage } from './EmptyMessage';
import { Icon } from './Icon';
import { ListItem } from './ListItem';
import { Panel, PanelSegment } from './Panel';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { VirtualList } from './VirtualList';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

function SearchableOptions({ options, listKey, isIncomplete, renderOption, onSearch }) {
  const [searchText, setSearchText] = useState('');
  const matchesSearch = createSearchMatcher(searchText);
  const matches = options.filter((option) => matchesSearch(option.label, option.description));

  function changeSearchText(text) {
    setSearchText(text);
    onSearch?.(text);
  }

  return (
    <>
      <SearchField label="Search" value={searchText} onChange={changeSearchText} />
      <VirtualList
        key={listKey}
        data={matches}
        keyExtractor={(option) => String(option.value)}
        empty={
          isIncomplete ? null : (
            <EmptyMessage icon="search" title="No matches" message="Try fewer letters." />
          )
        }
        renderItem={({ item, index }) => (
          <PanelSegment isFirst={index === 0} isLast={index === matches.length - 1}>
            {renderOption(item)}
          </PanelSegment>
        )}
      />
    </>
  );
}

/**
 * Each of `options` is `{ value, label, description }`. A long list gets a search field.
 * `isIncomplete` means that more options are loading, or have failed to load.
 * A change of `listKey` scrolls back to the first option.
 */
export function SelectSheet({
  options,
  listKey,
  value,
  emptyMessage,
  isAlwaysSearchable,
  isIncomplete,
  onSearch,
  onChange,
  onClose,
  ...sheetProps
}) {
  const isSearchable = isAlwaysSearchable || options.length > MAX_OPTIONS_WITHOUT_SEARCH;

  function selectOption(option) {
    onClose();
    onChange(option.value);
  }

  const renderOption = (option) => (
    <ListItem
      key={String(option.value)}
      role="radio"
      aria-checked={option.value === value}
      title={option.label}
      subtitle={option.description}
      trailing={option.value === value && <Icon name="checkmark-circle" size={24} color="brand" />}
      hasChevron={false}
      onPress={() => selectOption(option)}
    />
  );

  return (
    <Sheet {...sheetProps} scrolls={!isSearchable} onClose={onClose}>
      {isSearchable && (
        <SearchableOptions
          options={options}
          listKey={listKey}
          isIncomplete={isIncomplete}
          renderOption={renderOption}
          onSearch={onSearch}
        />
      )}
      {!isSearchable && options.length > 0 && <Panel isList>{options.map(renderOption)}</Panel>}
      {!isSearchable && options.length === 0 && (
        <EmptyMessage icon="list-outline" title="Nothing to choose yet" message={emptyMessage} />
      )}
    </Sheet>
  );
}
