import { formatCount } from '../../utils/text';
import { SignedOutPage } from '../AppFrame';
import { Button, Column, Notice, Panel, StyledText, FormSubmit, TextField } from '../common';

export function EmailStep({ signIn }) {
  const { emailForm, passkeySignIn, signOutNotice, serverUrl, clearServerUrl } = signIn;
  return (
    <SignedOutPage title="Sign in to Tabard" subtitle="Use the address that your venue invited.">
      <Notice tone="caution" message={signOutNotice?.message} />
      {signOutNotice?.unsentCount > 0 && (
        <Notice
          message={`${formatCount(signOutNotice.unsentCount, 'unsent item')} will be kept on this device, and sent when the same account signs in again.`}
        />
      )}
      <Panel>
        <TextField
          label="Work e-mail"
          placeholder="name@example.org"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={emailForm.submitForm}
          {...emailForm.getFieldProps('email')}
        />
        <FormSubmit form={emailForm} label="Send me a code" />
        {passkeySignIn && (
          <Button
            label="Sign in with a passkey"
            icon="key-outline"
            tone="brand"
            size="large"
            isBusy={passkeySignIn.isRunning}
            onPress={passkeySignIn.runTask}
          />
        )}
        <Notice tone="caution" message={passkeySignIn?.error?.message} />
      </Panel>
      {clearServerUrl && (
        <Column gap={null}>
          <StyledText variant="support" color="second" isCentred>
            Connected to {serverUrl}
          </StyledText>
          <Button label="Change server" tone="brand" isPlain onPress={clearServerUrl} />
        </Column>
      )}
    </SignedOutPage>
  );
}
