import { UserSheet } from '../../components/Accounts';
import {
  Button,
  EmptyMessage,
  ListItem,
  Page,
  PanelSegment,
  Portrait,
  QueryBoundary,
  SearchField,
  VirtualList,
} from '../../components/common';
import { useAccounts } from '../../hooks/control/useAccounts';
import { joinParts } from '../../utils/text';
import { describeUserRole } from '../../utils/users';

export function Accounts() {
  const { query, users, searchText, setSearchText, editedUser, setEditedUser, startInvitation } =
    useAccounts();

  const renderItem = ({ item: user, index }) => (
    <PanelSegment isFirst={index === 0} isLast={index === users.length - 1}>
      <ListItem
        leading={<Portrait name={user.name} photoUrl={user.photoUrl} />}
        title={user.name}
        subtitle={joinParts(describeUserRole(user), user.email)}
        onPress={() => setEditedUser(user)}
      />
    </PanelSegment>
  );

  return (
    <Page
      title="Accounts"
      isFullWidth
      scrolls={false}
      actions={<Button label="Invite" icon="add" size="small" onPress={startInvitation} />}
    >
      <SearchField
        label="Search name, e-mail or tabard"
        value={searchText}
        onChange={setSearchText}
      />
      <QueryBoundary query={query}>
        {() => (
          <VirtualList
            data={users}
            renderItem={renderItem}
            empty={
              <EmptyMessage icon="search" title="Nobody matches" message="Try fewer letters." />
            }
          />
        )}
      </QueryBoundary>
      {editedUser && <UserSheet user={editedUser} onClose={() => setEditedUser(null)} />}
    </Page>
  );
}
