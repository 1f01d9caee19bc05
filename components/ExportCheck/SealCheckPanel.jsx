import { Button, Notice, Panel, TextField } from '../common';

export function SealCheckPanel({ form, onSubmit }) {
  return (
    <Panel>
      <TextField
        label="Seal"
        hint="Paste it from a morning e-mail, or from the end of an export."
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={onSubmit}
        {...form.getFieldProps('sha256')}
      />
      <Notice tone="danger" message={form.formError} />
      <Button label="Check this seal" isBusy={form.isSubmitting} onPress={onSubmit} />
    </Panel>
  );
}
