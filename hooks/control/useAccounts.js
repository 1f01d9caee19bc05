import { useMemo, useState } from 'react';
import { usersQuery } from '../../services/api/users';
import { countByAccountStatus, filterAccounts } from '../../utils/accounts';
import { useServerQuery } from '../data/useServerQuery';
import { useSession } from '../data/useSession';
import { useSubmitAction } from '../data/useSubmitAction';
import { useAccountActions } from './useAccountActions';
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
  const allUsers = query.data?.items ?? NO_USERS;
  const users = useMemo(() => filterAccounts(allUsers, appliedFilters), [allUsers, appliedFilters]);
  const countByStatus = useMemo(() => countByAccountStatus(allUsers), [allUsers]);
  const selectedUser = allUsers.find((user) => user.id === selectedUserId);

  const inviteAll = () =>
    submitAction(
      'inviteAllUsers',
      {},
      { summary: { title: 'Send invitations' }, successMessage: 'Invitations are on their way' },
    );

  return {
    query,
    users,
    totalCount: allUsers.length,
    countByStatus,
    ...filterState,
    selectedUser,
    selectedUserActions: useAccountActions(selectedUser),
    setSelectedUserId,
    sheetName,
    setSheetName,
    inviteAll,
    serverUrl,
  };
}
