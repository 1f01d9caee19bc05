import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import {
  fetchRegistrationOptions,
  passkeysQuery,
  postRegistration,
} from '../../services/api/passkeys';
import {
  arePasskeysSupported,
  createPasskey,
  getDeviceLabel,
} from '../../services/device/authenticator';
import { showToast } from '../../utils/toast';
import { useAsyncTask } from '../common/useAsyncTask';
import { useServerQuery } from '../data/useServerQuery';
import { useSession } from '../data/useSession';
import { useSubmitAction } from '../data/useSubmitAction';

// Browsers deliberately do not distinguish a cancellation from most other failures.
const NOT_CREATED_MESSAGE =
  'No passkey was added. This device may have one already, or it may need a screen lock.';

export function usePasskeys() {
  const { sendRequest } = useSession();
  const submitAction = useSubmitAction();
  const query = useServerQuery(passkeysQuery);
  const [passkeyToRemove, setPasskeyToRemove] = useState(null);

  const enrolment = useAsyncTask(async () => {
    const { challengeId, options } = await fetchRegistrationOptions(sendRequest);
    const credential = await createPasskey(options).catch(() => null);
    if (!credential) throw new Error(NOT_CREATED_MESSAGE);
    const name = getDeviceLabel();
    await postRegistration(sendRequest, { clientId: randomUUID(), challengeId, credential, name });
    await query.refetch();
    showToast('Passkey added');
  });

  const removePasskey = () =>
    submitAction(
      'removePasskey',
      { id: passkeyToRemove.id },
      {
        summary: { title: `Remove passkey: ${passkeyToRemove.name}` },
        successMessage: 'Passkey removed',
      },
    );

  const isSupported = arePasskeysSupported();
  return { query, isSupported, enrolment, passkeyToRemove, setPasskeyToRemove, removePasskey };
}
