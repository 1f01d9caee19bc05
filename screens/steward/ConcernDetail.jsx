import { EmptyMessage, Page, QueryBoundary } from '../../components/common';
import { ConcernDetails } from '../../components/Concern';
import { useConcern } from '../../hooks/steward/useConcern';

export function ConcernDetail({ route }) {
  const { query, concern } = useConcern(route.params);
  return (
    <Page title="Concern" subtitle={concern?.eventName}>
      {concern ? (
        <ConcernDetails concern={concern} />
      ) : (
        <QueryBoundary query={query}>
          {() => (
            <EmptyMessage
              icon="flag-outline"
              title="This concern isn’t available"
              message="It may not have reached this device yet, or it may be someone else’s report."
            />
          )}
        </QueryBoundary>
      )}
    </Page>
  );
}
