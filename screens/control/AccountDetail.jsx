import { AccountPanels, AccountSheets } from '../../components/Accounts';
import { EmptyMessage, LoadingRows, Page, QueryBoundary } from '../../components/common';
import { useAccountDetail } from '../../hooks/control/useAccountDetail';

export function AccountDetail({ route, navigation }) {
  const { query, user, actions } = useAccountDetail(route.params.userId);

  function renderAccount() {
    if (user) return <AccountPanels user={user} onOpenSheet={actions.setSheetName} />;
    const action = { label: 'Open Accounts', onPress: () => navigation.popTo('Accounts') };
    return (
      <EmptyMessage icon="person-outline" title="That account can’t be found" action={action} />
    );
  }

  return (
    <Page title="Account">
      <QueryBoundary query={query} placeholder={<LoadingRows rowCount={3} headerHeight={176} />}>
        {renderAccount}
      </QueryBoundary>
      {user && <AccountSheets user={user} actions={actions} />}
    </Page>
  );
}
