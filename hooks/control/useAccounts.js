import { useState } from 'react';
import { usersQuery } from '../../services/api/users';
import { createSearchMatcher } from '../../utils/text';
import { useServerQuery } from '../data/useServerQuery';

const NEW_USER = { name: '', email: '', role: 'steward', phone: '', tabardNumber: '' };

export function useAccounts() {
  const query = useServerQuery(usersQuery);
  const [searchText, setSearchText] = useState('');
  const [editedUser, setEditedUser] = useState(null);
  const matchesSearch = createSearchMatcher(searchText);
  const allUsers = query.data?.items ?? [];

  return {
    query,
    users: allUsers.filter((user) => matchesSearch(user.name, user.email, user.tabardNumber)),
    searchText,
    setSearchText,
    editedUser,
    setEditedUser,
    startInvitation: () => setEditedUser(NEW_USER),
  };
}
