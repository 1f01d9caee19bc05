import { useMemo, useState } from 'react';
import { mergeById } from '../../rules/collections';
import { pastUsersQuery, usersQuery } from '../../services/api/users';
import { countByAccountStatus, filterAccounts } from '../../utils/accounts';
import { usePastRecords } from '../data/usePastRecords';
import { useServerQuery } from '../data/useServerQuery';
import { useSession } from '../data/useSession';
import { useSubmitAction } from '../data/useSubmitAction';
import { useAccountDetail } from './useAccountDetail';
import { useFilters } from './useFilters';

const NO_USERS = [];

export function useAccounts() {
  const { serverUrl } = useSession();
  const submitAction = useSubmitAction();
  const query = useServerQuery(usersQuery);
  const filterState = useFilters();
  const [selectedUserId, setSelectedUserId] = useState(null);
  // "invite", "inviteAll", "serverCode" or null.
  const [sheetName, setSheetName] = useState(null);

  const { appliedFilters } = filterState;
  const { searchText, role, status } = appliedFilters;
  const { items: storedUsers = NO_USERS, pastCount = 0 } = query.data ?? {};
  const includesPast = status ? status === 'deactivated' : Boolean(searchText);
  const past = usePastRecords(
    pastUsersQuery,
    { searchText: filterState.filters.searchText, role },
    { enabled: includesPast && pastCount > 0 },
  );
  const offersPast = !status && !includesPast && pastCount > 0;
  const showDeactivated = () => filterState.updateFilters({ status: 'deactivated' });

  const users = useMemo(
    () => filterAccounts(mergeById(storedUsers, past.records), appliedFilters),
    [storedUsers, past.records, appliedFilters],
  );
  const countByStatus = useMemo(
    () => countByAccountStatus(storedUsers, pastCount),
    [storedUsers, pastCount],
  );
  const { user: selectedUser, actions: selectedUserActions } = useAccountDetail(selectedUserId);

  const inviteAll = () =>
    submitAction(
      'inviteAllUsers',
      {},
      { summary: { title: 'Send invitations' }, successMessage: 'Invitations are on their way' },
    );

  return {
    query,
    users,
    past: offersPast ? { ...past, loadMore: showDeactivated } : past,
    totalCount: storedUsers.length + pastCount,
    countByStatus,
    ...filterState,
    selectedUser,
    selectedUserActions,
    setSelectedUserId,
    sheetName,
    setSheetName,
    inviteAll,
    serverUrl,
  };
}
