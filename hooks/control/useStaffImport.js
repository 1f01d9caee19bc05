import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';
import { LIMITS } from '../../rules/limits';
import { certificateTypesQuery } from '../../services/api/certificateTypes';
import { fetchImportTemplate, postStaffFile } from '../../services/api/staffImport';
import { pickDocument } from '../../services/device/documentPicker';
import { exportFile } from '../../services/device/fileExport';
import { buildReportRows } from '../../utils/staffImport';
import { useAsyncTask } from '../common/useAsyncTask';
import { useServerQuery } from '../data/useServerQuery';
import { useSession } from '../data/useSession';

const PICKER_OPTIONS = {
  maxBytes: LIMITS.staffListBytes,
  mimeTypes: [
    'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    'text/csv',
    'text/plain',
    'text/tab-separated-values',
    // The types that Android and Windows report for CSV.
    'text/comma-separated-values',
    'application/vnd.ms-excel',
  ],
};

export function useStaffImport() {
  const { sendRequest, queries } = useSession();
  const certificateTypes = useServerQuery(certificateTypesQuery).data?.items ?? [];
  // `{ file, clientId, invite, certificateTypeId, report, isSaved }` once a file has been read.
  const [draft, setDraft] = useState(null);
  const [outcomeFilter, setOutcomeFilter] = useState(null);
  const report = draft?.report;

  // Each change gets a new clientId, and a retry of the same save reuses it.
  const updateDraft = (changes) =>
    setDraft((current) => ({ ...current, ...changes, clientId: randomUUID() }));

  async function loadPreview({ file, certificateTypeId = null, invite }) {
    const params = { clientId: randomUUID(), dryRun: true, certificateTypeId };
    const previewReport = await postStaffFile(sendRequest, file.bytes, params);
    updateDraft({ file, certificateTypeId, invite, report: previewReport });
    setOutcomeFilter(null);
  }

  async function chooseFile() {
    const file = await pickDocument(PICKER_OPTIONS);
    if (!file) return;
    setDraft(null);
    // A corrected file keeps the options chosen for the previous one.
    await loadPreview({ ...draft, file });
  }

  async function saveImport() {
    const { file, clientId, invite, certificateTypeId } = draft;
    const params = { clientId, invite, certificateTypeId };
    updateDraft({ report: await postStaffFile(sendRequest, file.bytes, params), isSaved: true });
    setOutcomeFilter(null);
    queries.queryClient.invalidateQueries({ refetchType: 'none' });
  }

  // One task runs every step, so that a save cannot start while its preview is out of date.
  const step = useAsyncTask((runStep) => runStep());

  const templateDownload = useAsyncTask(async () => {
    const bytes = await fetchImportTemplate(sendRequest);
    await exportFile({ fileName: 'staff-template.csv', mimeType: 'text/csv', bytes });
  });

  return {
    draft,
    rows: useMemo(() => report && buildReportRows(report, outcomeFilter), [report, outcomeFilter]),
    outcomeFilter,
    setOutcomeFilter,
    certificateTypes: certificateTypes.filter((type) => !type.archived),
    isBusy: step.isRunning,
    error: step.error ?? templateDownload.error,
    chooseFile: () => step.runTask(chooseFile),
    selectCertificateType: (certificateTypeId) =>
      step.runTask(() => loadPreview({ ...draft, certificateTypeId })),
    setInvite: (invite) => updateDraft({ invite }),
    saveImport: () => step.runTask(saveImport),
    templateDownload,
  };
}
