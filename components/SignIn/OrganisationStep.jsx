import { useAsyncTask } from '../../hooks/common/useAsyncTask';
import { SignedOutPage } from '../AppFrame';
import { Button, ListItem, LoadingRows, Notice, Panel } from '../common';

export function OrganisationStep({ signIn }) {
  const { flow, chooseOrganisation, restartFlow } = signIn;
  // The task belongs to this step, so that its error is discarded when the flow restarts.
  const choice = useAsyncTask(chooseOrganisation);
  return (
    <SignedOutPage
      title="Choose an organisation"
      subtitle="You have an account with more than one."
    >
      {choice.isRunning ? (
        <LoadingRows rowCount={flow.organisations.length} />
      ) : (
        <Panel isList>
          {flow.organisations.map(({ id, name }) => (
            <ListItem
              key={id}
              icon="business-outline"
              title={name}
              onPress={() => choice.runTask(id)}
            />
          ))}
        </Panel>
      )}
      <Notice tone="danger" message={choice.error?.message} />
      <Button label="Start again" tone="brand" isPlain onPress={restartFlow} />
    </SignedOutPage>
  );
}
