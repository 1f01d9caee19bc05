import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/tokens';
import { useIsWide } from '../../hooks/common/useIsWide';
import { useFilters } from '../../hooks/control/useFilters';
import { groupOutstandingItems } from '../../utils/readiness';
import { Column, EmptyMessage, Heading, ListItem, PanelSegment, VirtualList } from '../common';
import { FilterFigures } from '../FilterBar';

const flattenSection = (section) => [
  { type: 'heading', key: section.type, section },
  ...section.items.map((line, index) => ({
    type: 'line',
    key: `${section.type} ${line.subjectId}`,
    section,
    line,
    index,
  })),
];

/** `items` come from listOutstandingItems. Pressing a figure shows only that section. */
export function OutstandingList({ eventId, items, header }) {
  const navigation = useNavigation();
  const { filters, updateFilters } = useFilters();
  const selectedType = filters.status;
  const sections = groupOutstandingItems(items);
  const figures = sections.map(({ type, label, tone, items: sectionItems }) => ({
    label,
    tone,
    value: sectionItems.length,
    status: type,
  }));
  const figureRows = useIsWide() ? [figures] : [figures.slice(0, 2), figures.slice(2)];
  const listItems = sections
    .filter(
      (section) => section.items.length > 0 && (!selectedType || section.type === selectedType),
    )
    .flatMap(flattenSection);

  function renderItem({ item: { type, section, line, index } }) {
    if (type === 'heading') {
      return (
        <View style={styles.heading}>
          <Heading title={section.title} />
        </View>
      );
    }
    const [routeName, params] = section.getTarget(line);
    return (
      <PanelSegment isFirst={index === 0} isLast={index === section.items.length - 1}>
        <ListItem
          icon={`${section.icon}-outline`}
          tone={section.tone}
          title={line.title}
          subtitle={line.detail}
          onPress={() => navigation.navigate(routeName, { eventId, ...params })}
        />
      </PanelSegment>
    );
  }

  return (
    <VirtualList
      data={listItems}
      renderItem={renderItem}
      header={
        <Column>
          {header}
          <Column gap="sm">
            {figureRows.map((rowFigures) => (
              <FilterFigures
                filters={filters}
                onChange={updateFilters}
                key={rowFigures[0].label}
                figures={rowFigures}
              />
            ))}
          </Column>
        </Column>
      }
      empty={
        <EmptyMessage
          icon="checkmark-circle-outline"
          tone="good"
          title={items.length > 0 ? 'None of these is outstanding' : 'Nothing stands in the way'}
          message={
            items.length === 0 &&
            'Every post is staffed and checked, everyone is briefed and no concern is unresolved.'
          }
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: GAP.section, paddingBottom: GAP.sm, paddingHorizontal: GAP.xs },
});
