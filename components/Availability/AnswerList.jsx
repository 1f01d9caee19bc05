import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { GAP } from '../../constants/tokens';
import { useIsWide } from '../../hooks/common/useIsWide';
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
  IconButton,
  ListItem,
  Notice,
  PanelSegment,
  Portrait,
  Row,
  StyledText,
  VirtualList,
} from '../common';
import { FilterBar, FilterFigures, NoMatchesMessage } from '../FilterBar';

function AnswerListHeader({ availability }) {
  const { countRows, filters, updateFilters, closedReason, remindedAt, reminder } = availability;
  const isWide = useIsWide();
  const unansweredCount = countRows('unanswered');
  const figures = Object.entries(ANSWER_CHIPS).map(([state, { label, tone }]) => ({
    label,
    tone,
    value: countRows(state),
    status: state,
  }));

  return (
    <Column style={styles.header}>
      <Notice tone="neutral" icon="lock-closed" message={closedReason} />
      <FilterFigures figures={figures} filters={filters} onChange={updateFilters} />
      <FilterBar searchLabel="Search name or tabard" filters={filters} onChange={updateFilters}>
        {!closedReason && unansweredCount > 0 && (
          <Button
            label={`Remind ${formatCount(unansweredCount, 'person', 'people')}`}
            icon="notifications-outline"
            style={!isWide && styles.stretched}
            onPress={() => reminder.setIsConfirming(true)}
          />
        )}
      </FilterBar>
      {remindedAt && (
        <StyledText variant="support" color="second">
          Last reminded {formatDateTime(remindedAt)}
        </StyledText>
      )}
    </Column>
  );
}

function AnswerRow({ row }) {
  const { name, phone, state } = row;
  const isWide = useIsWide();
  const hasCallButton = state === 'unanswered' && Boolean(phone);
  const detail = hasCallButton ? phone : joinParts(formatAnswerTimes(row), row.note);
  const chip = <Chip {...ANSWER_CHIPS[state]} />;
  return (
    <ListItem
      role="group"
      aria-label={name}
      leading={<Portrait name={name} photoUrl={row.photoUrl} />}
      title={name}
      subtitle={describeUserRole(row)}
      trailing={
        <Row gap="sm">
          {hasCallButton && (
            <IconButton
              label={`Call ${name}`}
              icon="call-outline"
              tone="brand"
              onPress={() => dialPhoneNumber(phone)}
            />
          )}
          {isWide && chip}
        </Row>
      }
    >
      <Row gap="sm" wraps>
        {!isWide && chip}
        {detail !== '' && <StyledText variant="support">{detail}</StyledText>}
      </Row>
    </ListItem>
  );
}

function NoStaffMessage() {
  const navigation = useNavigation();
  return (
    <EmptyMessage
      icon="people-outline"
      title="No stewards yet"
      message="Invite your staff, and their answers will appear here."
      action={{ label: 'Open Accounts', onPress: () => navigation.navigate('Accounts') }}
    />
  );
}

/** `availability` is the result of useEventAvailability. */
export function AnswerList({ availability }) {
  const { rows, hasStaff, clearFilters } = availability;
  return (
    <VirtualList
      data={rows}
      header={<AnswerListHeader availability={availability} />}
      empty={hasStaff ? <NoMatchesMessage onClear={clearFilters} /> : <NoStaffMessage />}
      renderItem={({ item, index }) => (
        <PanelSegment isFirst={index === 0} isLast={index === rows.length - 1}>
          <AnswerRow row={item} />
        </PanelSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({
  stretched: { flexGrow: 1 },
  header: { paddingBottom: GAP.md },
});
