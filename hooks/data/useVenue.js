import { pastVenuesQuery, venuesQuery } from '../../services/api/venues';
import { useListRecord } from './useListRecord';

export const useVenue = (venueId, options) =>
  useListRecord({ currentQuery: venuesQuery, pastQuery: pastVenuesQuery }, venueId, options);
