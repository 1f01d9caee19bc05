import { StyleSheet } from 'react-native';
import { TEXT_STYLES } from '../../constants/tokens';
import { CODE_LENGTH } from '../../rules/schemas/auth';
import { SignedOutPage } from '../AppFrame';
import { Button, Panel, Row, FormSubmit, TextField } from '../common';

export function CodeStep({ signIn }) {
  const { flow, codeForm, resend, changeCode, restartFlow } = signIn;
  return (
    <SignedOutPage
      title="Check your e-mail"
      subtitle={`We sent an ${CODE_LENGTH}-digit code to ${flow.email}. It works for 10 minutes.`}
    >
      <Panel>
        <TextField
          label="Sign-in code"
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          inputStyle={styles.code}
          onSubmitEditing={codeForm.submitForm}
          {...codeForm.getFieldProps('code')}
          onChange={changeCode}
        />
        <FormSubmit
          form={codeForm}
          label="Sign in"
          error={codeForm.formError ?? resend.error?.message}
        />
      </Panel>
      <Row justify="center" gap={null} wraps>
        <Button
          label="Send a new code"
          tone="brand"
          isPlain
          isBusy={resend.isRunning}
          onPress={resend.runTask}
        />
        <Button label="Change e-mail" tone="brand" isPlain onPress={restartFlow} />
      </Row>
    </SignedOutPage>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: TEXT_STYLES.name.fontFamily,
    fontSize: 24,
    letterSpacing: 6,
    textAlign: 'center',
  },
});
