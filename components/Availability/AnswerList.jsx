import { StyleSheet } from 'react-native';
import { GAP } from '../../constants/tokens';
import { formatDateTime } from '../../rules/time';
import { ANSWER_CHIPS, formatAnswerTimes } from '../../utils/availability';
import { dialPhoneNumber } from '../../utils/phone';
import { formatCount, joinParts } from '../../utils/text';
import { describeUserRole } from '../../utils/users';
import {
  Button,
  Chip,
  Column,
  EmptyMessage,
  Figures,
  IconButton,
  ListItem,
  Notice,
  PanelSegment,
  Portrait,
  Row,
  SearchField,
  StyledText,
  VirtualList,
} from '../common';

function AnswerListHeader({ availability }) {
  const { countRows, stateFilter, closedReason, remindedAt, reminder } = availability;
  const unansweredCount = countRows('unanswered');
  const figures = Object.entries(ANSWER_CHIPS).map(([state, { label, tone }]) => ({
    label,
    tone,
    value: countRows(state),
    isSelected: state === stateFilter,
    onPress: () => availability.toggleStateFilter(state),
  }));

  return (
    <Column style={styles.header}>
      <Notice tone="neutral" icon="lock-closed" message={closedReason} />
      <Figures figures={figures} />
      <Row gap="sm" wraps>
        <SearchField
          label="Search name or tabard"
          value={availability.searchText}
          onChange={availability.setSearchText}
          style={styles.search}
        />
        {!closedReason && unansweredCount > 0 && (
          <Button
            label={`Remind ${formatCount(unansweredCount, 'person', 'people')}`}
            icon="notifications-outline"
            onPress={() => reminder.setIsConfirming(true)}
          />
        )}
      </Row>
      {remindedAt && (
        <StyledText variant="support" color="second">
          Last reminded {formatDateTime(remindedAt)}
        </StyledText>
      )}
    </Column>
  );
}

function AnswerRow({ row }) {
  const { label, tone } = ANSWER_CHIPS[row.state];
  const detail = joinParts(
    formatAnswerTimes(row),
    row.note,
    row.state === 'unanswered' && row.phone,
  );
  return (
    <ListItem
      role="group"
      aria-label={row.name}
      leading={<Portrait name={row.name} photoUrl={row.photoUrl} />}
      title={row.name}
      subtitle={describeUserRole(row)}
      trailing={
        <Row gap="xs">
          {row.state === 'unanswered' && Boolean(row.phone) && (
            <IconButton
              label={`Call ${row.name}`}
              icon="call-outline"
              onPress={() => dialPhoneNumber(row.phone)}
            />
          )}
          <Chip label={label} tone={tone} />
        </Row>
      }
    >
      {detail !== '' && <StyledText variant="support">{detail}</StyledText>}
    </ListItem>
  );
}

/** `availability` is the result of useEventAvailability. */
export function AnswerList({ availability }) {
  const { rows } = availability;
  return (
    <VirtualList
      data={rows}
      header={<AnswerListHeader availability={availability} />}
      empty={
        <EmptyMessage
          icon="people-outline"
          title="Nobody to show"
          message="Clear the search or filter, or invite stewards in Accounts."
        />
      }
      renderItem={({ item, index }) => (
        <PanelSegment isFirst={index === 0} isLast={index === rows.length - 1}>
          <AnswerRow row={item} />
        </PanelSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: GAP.md },
  search: { flexGrow: 1, flexBasis: 300 },
});
