import {
  certificateTypesQuery,
  pastCertificateTypesQuery,
} from '../../services/api/certificateTypes';
import {
  checklistTemplatesQuery,
  pastChecklistTemplatesQuery,
} from '../../services/api/checklists';
import { pastVenuesQuery, venuesQuery } from '../../services/api/venues';
import { excludeArchived } from '../../utils/venues';
import { useServerQuery } from '../data/useServerQuery';

// Shorter than the queries' default, so that two admins see each other's edits.
export const SETUP_POLL = { pollMs: 3000 };

function useRecordList(listQuery, pastQuery) {
  const query = useServerQuery(listQuery, {}, SETUP_POLL);
  const { items = [], pastCount = 0 } = query.data ?? {};
  const archivedRecords = items.filter((record) => record.archived);
  return {
    query,
    storedRecords: items,
    activeRecords: excludeArchived(items),
    archive: { storedRecords: archivedRecords, pastCount, pastQuery },
  };
}

export const useVenueRecords = () => useRecordList(venuesQuery, pastVenuesQuery);
export const useChecklistRecords = () =>
  useRecordList(checklistTemplatesQuery, pastChecklistTemplatesQuery);
export const useCertificateTypeRecords = () =>
  useRecordList(certificateTypesQuery, pastCertificateTypesQuery);
