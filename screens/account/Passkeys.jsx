import { ConfirmTaskSheet } from '../../components/Accounts';
import {
  Button,
  EmptyMessage,
  IconButton,
  ListItem,
  LoadingRows,
  Notice,
  Page,
  Panel,
  QueryBoundary,
  StyledText,
} from '../../components/common';
import { usePasskeys } from '../../hooks/account/usePasskeys';
import { formatDateWithYear, getLondonDate } from '../../rules/time';

const formatDay = (instant) => formatDateWithYear(getLondonDate(instant));

function describeUsage({ createdAt, lastUsedAt }) {
  const lastUse = lastUsedAt ? `Last used ${formatDay(lastUsedAt)}` : 'Not used yet';
  return `Added ${formatDay(createdAt)}\n${lastUse}`;
}

function PasskeyList({ passkeys, onRemove }) {
  return (
    <Panel isList>
      {passkeys.length === 0 && (
        <EmptyMessage
          icon="key-outline"
          title="No passkeys yet"
          message="With a passkey you sign in by face, fingerprint or screen lock, without waiting for an e-mail."
        />
      )}
      {passkeys.map((passkey) => (
        <ListItem
          key={passkey.id}
          icon="key-outline"
          title={passkey.name}
          subtitle={describeUsage(passkey)}
          trailing={
            <IconButton
              label={`Remove ${passkey.name}`}
              icon="trash-outline"
              onPress={() => onRemove(passkey)}
            />
          }
        />
      ))}
    </Panel>
  );
}

function Enrolment({ enrolment }) {
  return (
    <>
      <Notice tone="danger" message={enrolment.error?.message} />
      <Button
        label="Add a passkey"
        icon="add"
        size="large"
        isBusy={enrolment.isRunning}
        onPress={enrolment.runTask}
      />
      <StyledText variant="support" color="second" isCentred>
        Add one only on your own device. Anyone who can unlock it can sign in as you.
      </StyledText>
    </>
  );
}

export function Passkeys() {
  const { query, isSupported, enrolment, passkeyToRemove, setPasskeyToRemove, removePasskey } =
    usePasskeys();
  return (
    <Page title="Passkeys">
      <QueryBoundary query={query} placeholder={<LoadingRows rowCount={2} />}>
        {() => <PasskeyList passkeys={query.data.items} onRemove={setPasskeyToRemove} />}
      </QueryBoundary>
      {isSupported ? (
        query.data && <Enrolment enrolment={enrolment} />
      ) : (
        <Notice message="This device can’t make passkeys. E-mailed codes still work." />
      )}
      {passkeyToRemove && (
        <ConfirmTaskSheet
          title="Remove this passkey?"
          message={`“${passkeyToRemove.name}” will no longer sign you in. E-mailed codes still work.`}
          confirmLabel="Yes, remove it"
          tone="danger"
          onConfirm={removePasskey}
          onClose={() => setPasskeyToRemove(null)}
        />
      )}
    </Page>
  );
}
