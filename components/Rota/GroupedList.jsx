import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/tokens';
import { Heading, PanelSegment, Sheet, VirtualList } from '../common';

const MAX_UNVIRTUALISED_ITEMS = 12;

// Each of `sections` is `{ title, subtitle, records, renderRecord }`. Empty sections are omitted.
const flattenSections = (sections) =>
  sections.flatMap((section, sectionIndex) => {
    const recordItems = section.records.map((record, index) => ({
      type: 'record',
      key: `${sectionIndex}.${record.id}`,
      section,
      index,
    }));
    const headingItem = { type: 'heading', key: String(sectionIndex), section };
    return recordItems.length > 0 ? [headingItem, ...recordItems] : [];
  });

function renderItem({ item: { type, section, index } }) {
  const { title, subtitle, records, renderRecord } = section;
  if (type === 'heading') {
    return (
      <View style={styles.heading}>
        <Heading title={title} subtitle={subtitle} />
      </View>
    );
  }
  const isLast = index === records.length - 1;
  return (
    <View style={isLast && styles.lastRecord}>
      <PanelSegment isFirst={index === 0} isLast={isLast}>
        {renderRecord(records[index])}
      </PanelSegment>
    </View>
  );
}

export function GroupedList({ sections, ...listProps }) {
  return <VirtualList data={flattenSections(sections)} renderItem={renderItem} {...listProps} />;
}

/** A Sheet of `sections` below `children`. It fits a short list, and virtualises a long one. */
export function GroupedListSheet({ sections, children, ...sheetProps }) {
  const items = flattenSections(sections);
  const isShort = items.length <= MAX_UNVIRTUALISED_ITEMS;
  return (
    <Sheet {...sheetProps} scrolls={isShort}>
      {children}
      {!isShort && <VirtualList data={items} renderItem={renderItem} />}
      {isShort && items.length > 0 && (
        <View style={styles.shortList}>
          {items.map((item) => (
            <Fragment key={item.key}>{renderItem({ item })}</Fragment>
          ))}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: GAP.xs, paddingBottom: GAP.sm },
  lastRecord: { paddingBottom: GAP.lg },
  shortList: { marginBottom: -GAP.lg },
});
