import { useState } from 'react';
import { serverAddressSchema } from '../../rules/schemas/serverAddress';
import { checkServerHealth } from '../../services/api/auth';
import { RequestError } from '../../services/api/RequestError';
import { usePreferences } from '../common/usePreferences';
import { useSchemaForm } from '../common/useSchemaForm';

const NO_SERVER_MESSAGE = 'No Tabard server answered there. Check the address and your signal.';

export function useServerSetup() {
  const [, updatePreferences] = usePreferences();
  const [isScanning, setIsScanning] = useState(false);

  async function connectToServer({ address }) {
    try {
      await checkServerHealth(address);
    } catch ({ code }) {
      throw new RequestError(NO_SERVER_MESSAGE, { code, fields: { address: NO_SERVER_MESSAGE } });
    }
    updatePreferences({ serverUrl: address });
  }

  const form = useSchemaForm({
    schema: serverAddressSchema,
    initialValues: { address: '' },
    onSubmit: connectToServer,
  });

  // The address is shown for confirmation, because anyone can print a QR code.
  function handleScan(address) {
    setIsScanning(false);
    form.setValue('address', address);
  }

  return { form, isScanning, setIsScanning, handleScan };
}
