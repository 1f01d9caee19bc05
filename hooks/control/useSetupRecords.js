import { certificateTypesQuery } from '../../services/api/certificateTypes';
import { checklistTemplatesQuery } from '../../services/api/checklists';
import { venuesQuery } from '../../services/api/venues';
import { excludeArchived } from '../../utils/venues';
import { useServerQuery } from '../data/useServerQuery';

// Shorter than the queries' default, so that two admins see each other's edits.
const POLL_MS = 3000;

function useRecordList(listQuery) {
  const query = useServerQuery(listQuery, {}, { pollMs: POLL_MS });
  const allRecords = query.data?.items ?? [];
  return { query, allRecords, activeRecords: excludeArchived(allRecords) };
}

export const useVenueRecords = () => useRecordList(venuesQuery);
export const useChecklistRecords = () => useRecordList(checklistTemplatesQuery);
export const useCertificateTypeRecords = () => useRecordList(certificateTypesQuery);
