import {
  describeEvidenceFile,
  describeReportFile,
  evidenceSummaryQuery,
} from '../../services/api/exports';
import { findLastStartedEvent } from '../../utils/events';
import { useEventQuery } from './useEventQuery';
import { useExportDownload } from './useExportDownload';
import { useSelectedEvent } from './useSelectedEvent';

export function useEvidenceExport() {
  const selection = useSelectedEvent({
    group: 'evidence',
    findPreferredEvent: findLastStartedEvent,
  });
  const { event } = selection;
  const query = useEventQuery(evidenceSummaryQuery, selection);

  return {
    selection,
    query,
    summary: query.data,
    evidenceDownload: useExportDownload(event && describeEvidenceFile(event), query.refetch),
    reportDownload: useExportDownload(event && describeReportFile(event), query.refetch),
  };
}
