import {
  describeEvidenceFile,
  describeReportFile,
  evidenceSummaryQuery,
} from '../../services/api/exports';
import { useServerQuery } from '../data/useServerQuery';
import { useExportDownload } from './useExportDownload';
import { useSelectedEvent } from './useSelectedEvent';

export function useEvidenceExport() {
  const selection = useSelectedEvent();
  const { event } = selection;
  const query = useServerQuery(
    evidenceSummaryQuery,
    { eventId: event?.id },
    { enabled: Boolean(event) },
  );

  return {
    selection,
    query: event ? query : selection.query,
    summary: query.data,
    evidenceDownload: useExportDownload(event && describeEvidenceFile(event), query.refetch),
    reportDownload: useExportDownload(event && describeReportFile(event), query.refetch),
  };
}
