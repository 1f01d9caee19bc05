import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { setAccount } from '../../redux/accountSlice';
import { CODE_LENGTH, codeRequestSchema, codeVerificationSchema } from '../../rules/schemas/auth';
import { postPublicRequest } from '../../services/api/auth';
import { fetchSignInOptions, postAssertion } from '../../services/api/passkeys';
import { arePasskeysSupported, getPasskeyAssertion } from '../../services/device/authenticator';
import { createCredentials, storeCredentials } from '../../services/session/credentials';
import { showToast } from '../../utils/toast';
import { useAsyncTask } from '../common/useAsyncTask';
import { useSchemaForm } from '../common/useSchemaForm';
import { useServerUrl } from './useServerUrl';

const codeSchema = codeVerificationSchema.pick(['code']);
const MAX_ACTIVE_REQUESTS = 3;
const NO_PASSKEY_MESSAGE = 'No passkey was used. Sign in with a code, then add one in Profile.';

/** A resend does not cancel earlier codes, so `code` is tried against each request, newest first. */
async function verifyAgainstRequests(serverUrl, requestIds, code) {
  const errors = [];
  for (const requestId of requestIds) {
    try {
      const response = await postPublicRequest(serverUrl, '/auth/verify-code', { requestId, code });
      return { ...response, requestId, code };
    } catch (error) {
      if (!error.isRefusal) throw error;
      errors.push(error);
    }
  }
  throw errors[0];
}

export function useSignIn() {
  const dispatch = useDispatch();
  const { serverUrl, clearServerUrl } = useServerUrl();
  const signOutNotice = useSelector((state) => state.account.signOutNotice);
  // `step` is "email", "code" or "organisation".
  const [flow, setFlow] = useState({ step: 'email' });

  async function completeSignIn({ token, user }) {
    const account = { serverUrl, user };
    await storeCredentials(account, createCredentials(token));
    dispatch(setAccount(account));
  }

  async function requestCode({ email, requestIds: earlierIds = [] }) {
    const { requestId } = await postPublicRequest(serverUrl, '/auth/request-code', { email });
    const requestIds = [requestId, ...earlierIds].slice(0, MAX_ACTIVE_REQUESTS);
    setFlow({ step: 'code', email, requestIds });
  }

  async function verifyCode({ code }) {
    const result = await verifyAgainstRequests(serverUrl, flow.requestIds, code);
    if (result.organisations) setFlow({ step: 'organisation', email: flow.email, ...result });
    else await completeSignIn(result);
  }

  const emailForm = useSchemaForm({
    schema: codeRequestSchema,
    initialValues: { email: '' },
    onSubmit: requestCode,
  });
  const codeForm = useSchemaForm({
    schema: codeSchema,
    initialValues: { code: '' },
    onSubmit: verifyCode,
  });

  const resend = useAsyncTask(async () => {
    await requestCode(flow);
    codeForm.resetForm();
    showToast('We have sent a new code.');
  });

  async function chooseOrganisation(orgId) {
    const body = { requestId: flow.requestId, code: flow.code, orgId };
    await completeSignIn(await postPublicRequest(serverUrl, '/auth/verify-code', body));
  }

  const passkeySignIn = useAsyncTask(async () => {
    const { challengeId, options } = await fetchSignInOptions(serverUrl);
    const credential = await getPasskeyAssertion(options).catch(() => null);
    if (!credential) throw new Error(NO_PASSKEY_MESSAGE);
    await completeSignIn(await postAssertion(serverUrl, { challengeId, credential }));
  });

  function changeCode(text) {
    const code = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    codeForm.setValue('code', code);
    if (code.length === CODE_LENGTH && code !== codeForm.values.code) {
      codeForm.submitWithChanges({ code });
    }
  }

  function restartFlow() {
    emailForm.setValue('email', flow.email ?? '');
    codeForm.resetForm();
    setFlow({ step: 'email' });
  }

  return {
    flow,
    emailForm,
    codeForm,
    resend,
    chooseOrganisation,
    passkeySignIn: arePasskeysSupported() ? passkeySignIn : null,
    signOutNotice,
    serverUrl,
    clearServerUrl,
    changeCode,
    restartFlow,
  };
}
