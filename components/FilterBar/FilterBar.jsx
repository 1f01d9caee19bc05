import { StyleSheet } from 'react-native';
import { useIsWide } from '../../hooks/common/useIsWide';
import { FilterButton, Row, SearchField } from '../common';

/**
 * A search field for `filters.searchText`, then a FilterButton for each of `choices`:
 * `{ name, label, allLabel, options }`, where `name` is a key of `filters`. `onChange` receives the
 * changed entry. `isCompact` keeps up to two buttons on the search field's line on a phone.
 */
export function FilterBar({ searchLabel, choices = [], filters, onChange, isCompact, children }) {
  const isWide = useIsWide();
  const getFilterProps = (name) => ({
    value: filters[name] ?? null,
    onChange: (value) => onChange({ [name]: value }),
  });
  const usefulChoices = choices.filter(({ name, options }) => options.length > 1 || filters[name]);
  return (
    <Row gap="sm" wraps>
      <SearchField
        label={searchLabel}
        placeholder={isCompact && !isWide ? 'Search' : searchLabel}
        style={isCompact ? styles.compactSearch : styles.search}
        {...getFilterProps('searchText')}
      />
      {usefulChoices.length > 0 && (
        <Row gap="sm" wraps style={styles.choices}>
          {usefulChoices.map(({ name, ...choice }) => (
            <FilterButton key={name} {...choice} {...getFilterProps(name)} />
          ))}
        </Row>
      )}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  search: { flexGrow: 1, flexBasis: 280 },
  choices: { maxWidth: '100%' },
  compactSearch: { flexGrow: 1, flexBasis: 130 },
});
