import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/tokens';
import { usePalette } from '../../hooks/common/usePalette';
import { formatAge, getCategoryIcon, getConcernTone } from '../../utils/concerns';
import { joinParts } from '../../utils/text';
import { ListItem, PanelSegment, Row, StyledText, VirtualList } from '../common';
import { NoMatchesMessage } from '../FilterBar';
import { ConcernChips } from '../Concern';

function InboxRow({ concern, now, isSelected, onPress }) {
  const { tones } = usePalette();
  const { category, postName, floorLabel, createdAt, reporterName, photoFileId } = concern;
  const isWithdrawn = concern.status === 'withdrawn';
  const title = (
    <StyledText variant="bodyStrong" color={isWithdrawn ? 'faint' : 'strong'}>
      {joinParts(category, postName ?? floorLabel)}
    </StyledText>
  );

  return (
    <>
      <ListItem
        aria-current={isSelected}
        icon={getCategoryIcon(category)}
        tone={getConcernTone(concern)}
        title={title}
        hasChevron={false}
        onPress={onPress}
      >
        <StyledText variant="support" color={isWithdrawn ? 'faint' : 'strong'} numberOfLines={2}>
          {concern.description}
        </StyledText>
        <Row gap="xs" wraps style={styles.statusLine}>
          <ConcernChips concern={concern} />
          <StyledText variant="support" color="faint" isNumeric>
            {joinParts(formatAge(createdAt, now), reporterName, photoFileId && 'Photo')}
          </StyledText>
        </Row>
      </ListItem>
      {isSelected && <View style={[styles.selectionBar, { backgroundColor: tones.brand.ink }]} />}
    </>
  );
}

/** `inbox` is the result of useConcernInbox. */
export function InboxList({ inbox, header }) {
  const { concerns, selectedConcern, selectConcern, clearFilters, now } = inbox;
  return (
    <VirtualList
      data={concerns}
      header={header}
      empty={<NoMatchesMessage title="No concerns match" onClear={clearFilters} />}
      renderItem={({ item, index }) => (
        <PanelSegment isFirst={index === 0} isLast={index === concerns.length - 1}>
          <InboxRow
            concern={item}
            now={now}
            isSelected={item.id === selectedConcern?.id}
            onPress={() => selectConcern(item)}
          />
        </PanelSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({
  statusLine: { marginTop: GAP.xs },
  selectionBar: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 5 },
});
