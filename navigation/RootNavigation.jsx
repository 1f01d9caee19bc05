import { QueryClientProvider } from '@tanstack/react-query';
import { FullScreenMessage } from '../components/AppFrame';
import { useReleaseNotice } from '../hooks/account/useReleaseNotice';
import { useSessionLifecycle } from '../hooks/account/useSessionLifecycle';
import { SessionContext } from '../hooks/data/useSession';
import { SignedInStack } from './SignedInStack';
import { SignedOutStack } from './SignedOutStack';

export function RootNavigation() {
  const { status, session, retryOpen } = useSessionLifecycle();
  useReleaseNotice();

  if (status === 'opening') return null;
  if (status === 'signed_out') return <SignedOutStack />;
  if (status === 'failed') {
    return (
      <FullScreenMessage
        title="Tabard can’t open its saved data"
        message="Unlock this device, check that it has free space, then try again."
        onRetry={retryOpen}
      />
    );
  }
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.queries.queryClient}>
        <SignedInStack />
      </QueryClientProvider>
    </SessionContext>
  );
}
