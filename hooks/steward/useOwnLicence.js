import { evaluateLicence, getRequiredTypes } from '../../rules/licences';
import { myCertificatesQuery } from '../../services/api/certificates';
import { certificateTypesQuery } from '../../services/api/certificateTypes';
import { useServerQuery } from '../data/useServerQuery';

/** Returns `(post, date) => licence` for the current user. It returns null until data is loaded. */
export function useOwnLicence() {
  const types = useServerQuery(certificateTypesQuery).data?.items;
  const certificates = useServerQuery(myCertificatesQuery).data?.items;
  return (post, date) =>
    types && certificates
      ? evaluateLicence(date, getRequiredTypes(types, post), certificates)
      : null;
}
