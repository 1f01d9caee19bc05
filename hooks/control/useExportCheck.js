import { useState } from 'react';
import { Keyboard } from 'react-native';
import { MAX_CHECKED_FILE_BYTES } from '../../rules/exports';
import { exportCheckSchema } from '../../rules/schemas/exports';
import { fetchDigestCheck, fetchFileCheck } from '../../services/api/exports';
import { pickDocument } from '../../services/device/documentPicker';
import { describeFileCheck, describeSealCheck } from '../../utils/exports';
import { useAsyncTask } from '../common/useAsyncTask';
import { useSchemaForm } from '../common/useSchemaForm';
import { useSession } from '../data/useSession';

export function useExportCheck() {
  const { sendRequest } = useSession();
  const [mode, setMode] = useState('file');
  const [result, setResult] = useState(null);

  const fileTask = useAsyncTask(async () => {
    // Accepts any type, because platforms disagree on the MIME type of a CSV file.
    const file = await pickDocument({ mimeTypes: ['*/*'], maxBytes: MAX_CHECKED_FILE_BYTES });
    if (!file) return;
    setResult(null);
    const check = await fetchFileCheck(sendRequest, file.bytes);
    setResult({ subject: file.name, findings: describeFileCheck(check) });
  });

  const sealForm = useSchemaForm({
    schema: exportCheckSchema,
    initialValues: { sha256: '' },
    async onSubmit({ sha256 }) {
      const check = await fetchDigestCheck(sendRequest, sha256);
      Keyboard.dismiss();
      setResult({ subject: sha256, findings: describeSealCheck(check) });
    },
  });

  return {
    mode,
    fileTask,
    sealForm,
    result: mode === 'file' && fileTask.error ? null : result,
    selectMode(newMode) {
      setMode(newMode);
      setResult(null);
    },
    submitSeal() {
      setResult(null);
      sealForm.submitForm();
    },
  };
}
