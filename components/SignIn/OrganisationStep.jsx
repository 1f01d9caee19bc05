import { SignedOutPage } from '../AppFrame';
import { Button, ListItem, Notice, Panel } from '../common';

export function OrganisationStep({ signIn }) {
  const { flow, organisationChoice, restartFlow } = signIn;
  return (
    <SignedOutPage
      title="Choose an organisation"
      subtitle="You have an account with more than one."
    >
      <Panel isList>
        {flow.organisations.map(({ id, name }) => (
          <ListItem
            key={id}
            icon="business-outline"
            title={name}
            onPress={() => organisationChoice.runTask(id)}
          />
        ))}
      </Panel>
      <Notice tone="danger" message={organisationChoice.error?.message} />
      <Button label="Start again" tone="brand" isPlain onPress={restartFlow} />
    </SignedOutPage>
  );
}
