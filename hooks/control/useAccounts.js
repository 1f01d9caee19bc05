import { useMemo, useState } from 'react';
import { usersQuery } from '../../services/api/users';
import { countByAccountStatus, filterAccounts } from '../../utils/accounts';
import { useDebouncedValue } from '../common/useDebouncedValue';
import { useServerQuery } from '../data/useServerQuery';
import { useSession } from '../data/useSession';
import { useSubmitAction } from '../data/useSubmitAction';

const NO_FILTERS = { searchText: '', role: null, status: null };
const NO_USERS = [];

export function useAccounts() {
  const { serverUrl } = useSession();
  const submitAction = useSubmitAction();
  const query = useServerQuery(usersQuery);
  const [filters, setFilters] = useState(NO_FILTERS);
  const [selectedUserId, setSelectedUserId] = useState(null);
  // "invite", "inviteAll", "serverCode" or null.
  const [sheetName, setSheetName] = useState(null);

  // Debounced so that typing stays responsive while a long list is filtered.
  const appliedFilters = useDebouncedValue(filters);
  const allUsers = query.data?.items ?? NO_USERS;
  const users = useMemo(() => filterAccounts(allUsers, appliedFilters), [allUsers, appliedFilters]);
  const countByStatus = useMemo(() => countByAccountStatus(allUsers), [allUsers]);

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
    filters,
    appliedFilters,
    updateFilters: (changes) => setFilters({ ...filters, ...changes }),
    clearFilters: () => setFilters(NO_FILTERS),
    selectedUser: allUsers.find((user) => user.id === selectedUserId),
    setSelectedUserId,
    sheetName,
    setSheetName,
    inviteAll,
    serverUrl,
  };
}
