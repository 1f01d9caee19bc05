import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useAsyncTask } from '../../hooks/common/useAsyncTask';
import { useSaveRows } from '../../hooks/control/useRotaSave';
import { describeSlot } from '../../utils/rotaRows';
import { rankCandidates } from '../../utils/rotaWarnings';
import { isAdmin } from '../../rules/roles';
import { createSearchMatcher } from '../../rules/search';
import { joinParts } from '../../utils/text';
import { describeUserRole } from '../../utils/users';
import {
  EmptyMessage,
  ListItem,
  LoadingRows,
  Notice,
  Portrait,
  SearchField,
  Sheet,
} from '../common';
import { GroupedList } from './GroupedList';
import { WarningChips } from './WarningChips';

const CANDIDATE_SECTIONS = {
  suitable: { title: 'Available, licensed and free' },
  doubtful: { title: 'Check with them first' },
  movable: {
    title: 'Already on this rota',
    subtitle: 'Choosing one moves them here and leaves an open slot behind.',
  },
  blocked: { title: 'Can’t be booked' },
};

function getSectionName({ warnings, overlappingBookings }, allowsMoves) {
  if (overlappingBookings.length === 0) return warnings.length === 0 ? 'suitable' : 'doubtful';
  const isMovable = allowsMoves && overlappingBookings.every((booking) => booking.isEditable);
  return isMovable ? 'movable' : 'blocked';
}

function CandidateItem({ candidate: { person, warnings }, ...props }) {
  const note = person.availability?.note;
  return (
    <ListItem
      leading={<Portrait name={person.name} tone={props.disabled ? 'neutral' : 'brand'} />}
      title={person.name}
      subtitle={joinParts(describeUserRole(person), note && `“${note}”`)}
      hasChevron={!props.disabled}
      {...props}
    >
      <WarningChips warnings={warnings} />
    </ListItem>
  );
}

function NoStaffNotice() {
  const navigation = useNavigation();
  return (
    <Notice
      title="No stewards yet"
      message="Invite them, or import your staff list."
      action={{ label: 'Open Accounts', onPress: () => navigation.navigate('Accounts') }}
    />
  );
}

/** With `allowsMoves`, someone who holds an overlapping slot on this rota can be chosen. */
function CandidateList({ rota, row, allowsMoves, onChoose }) {
  const [searchText, setSearchText] = useState('');
  const candidates = useMemo(() => rankCandidates(rota, row), [rota, row]);
  const hasStaff = [...rota.peopleById.values()].some((person) => !isAdmin(person));
  const matchesSearch = createSearchMatcher(searchText);
  const matches = candidates.filter(({ person }) =>
    matchesSearch(person.name, person.tabardNumber),
  );
  const sections = Object.entries(CANDIDATE_SECTIONS).map(([name, section]) => ({
    ...section,
    records: matches.filter((candidate) => getSectionName(candidate, allowsMoves) === name),
    renderRecord: (candidate) => (
      <CandidateItem
        candidate={candidate}
        disabled={name === 'blocked'}
        onPress={() => onChoose(candidate)}
      />
    ),
  }));

  return (
    <>
      {!hasStaff && <NoStaffNotice />}
      <SearchField label="Search name or tabard" value={searchText} onChange={setSearchText} />
      <GroupedList
        sections={sections}
        empty={<EmptyMessage icon="search" title="Nobody matches" message="Try fewer letters." />}
      />
    </>
  );
}

export function AssignSheet({ rota, row, onStage, onClose }) {
  const stageAssignment = ({ person, overlappingBookings }) =>
    onStage([
      ...overlappingBookings.map(({ id }) => ({ id, userId: null })),
      { id: row.id, version: row.version, userId: person.id },
    ]);

  return (
    <Sheet
      title={row.userId ? `Instead of ${row.name}` : 'Assign someone'}
      subtitle={describeSlot(row, rota)}
      scrolls={false}
      onClose={onClose}
    >
      <CandidateList rota={rota} row={row} allowsMoves onChoose={stageAssignment} />
    </Sheet>
  );
}

/** Replaces an absent person. It saves that one shift at once, leaving other edits staged. */
export function ReplaceSheet({ rotaState, rota, row, onClose }) {
  const saveRows = useSaveRows(rotaState);
  const { isRunning, error, runTask } = useAsyncTask(async ({ person }) => {
    await saveRows([{ ...row, userId: person.id }]);
    onClose();
  });
  const noticeProps = error
    ? { tone: 'danger', message: error.message }
    : { message: 'Your choice is saved at once, and both people are told.' };

  return (
    <Sheet
      title={`Replace ${row.name}`}
      subtitle={describeSlot(row, rota)}
      scrolls={false}
      onClose={onClose}
    >
      <Notice {...noticeProps} />
      {isRunning ? <LoadingRows /> : <CandidateList rota={rota} row={row} onChoose={runTask} />}
    </Sheet>
  );
}
