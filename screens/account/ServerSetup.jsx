import { SignedOutPage } from '../../components/AppFrame';
import { Button, Panel, Sheet, TextField } from '../../components/common';
import { QrScanner } from '../../components/QrScanner';
import { useServerSetup } from '../../hooks/account/useServerSetup';

export function ServerSetup() {
  const { form, isScanning, setIsScanning, handleScan } = useServerSetup();
  return (
    <SignedOutPage
      title="Connect to your venue"
      subtitle="Scan your venue’s Tabard QR code, or type the address from your invitation."
    >
      <Panel>
        <Button
          label="Scan QR code"
          icon="scan-outline"
          tone="brand"
          size="large"
          onPress={() => setIsScanning(true)}
        />
        <TextField
          label="Server address"
          placeholder="tabard.example.org"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={form.submitForm}
          {...form.getFieldProps('address')}
        />
        <Button label="Connect" size="large" isBusy={form.isSubmitting} onPress={form.submitForm} />
      </Panel>
      {isScanning && (
        <Sheet title="Scan your venue’s code" onClose={() => setIsScanning(false)}>
          <QrScanner
            deniedMessage="Allow it in Settings, or type the address instead."
            onScan={handleScan}
          />
        </Sheet>
      )}
    </SignedOutPage>
  );
}
