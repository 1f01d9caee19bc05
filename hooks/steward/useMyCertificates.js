import { useState } from 'react';
import { indexById, mergeById } from '../../rules/collections';
import { findBestCertificate, getRequiredTypes, isLapsed } from '../../rules/licences';
import { isAdmin } from '../../rules/roles';
import { getLondonDate } from '../../rules/time';
import { myCertificatesQuery, myPastCertificatesQuery } from '../../services/api/certificates';
import { certificateTypesQuery } from '../../services/api/certificateTypes';
import { myShiftsQuery } from '../../services/api/myShifts';
import { listUpcomingShifts } from '../../utils/certificates';
import { useAsyncTask } from '../common/useAsyncTask';
import { useNow } from '../common/useNow';
import { useCurrentUser } from '../data/useCurrentUser';
import { useLazyPastRecords } from '../data/usePastRecords';
import { combineQueries, useServerQuery } from '../data/useServerQuery';
import { useSubmitAction } from '../data/useSubmitAction';

/** `licences` has a `{ type, state, certificate }` for each type that the user needs or holds. */
function useOwnCertificates(queryOptions) {
  const now = useNow(60_000);
  const today = getLondonDate(now);
  const user = useCurrentUser();
  const typeResult = useServerQuery(certificateTypesQuery, {}, queryOptions);
  const certificateResult = useServerQuery(myCertificatesQuery, {}, queryOptions);
  const shifts = listUpcomingShifts(useServerQuery(myShiftsQuery).data?.items ?? [], now);

  const types = typeResult.data?.items ?? [];
  const typesById = indexById(types);
  const certificates = (certificateResult.data?.items ?? []).map((certificate) => ({
    ...certificate,
    typeName: typesById.get(certificate.typeId)?.name ?? certificate.typeName,
  }));
  const requiredTypes = [
    ...(isAdmin(user) ? [] : getRequiredTypes(types)),
    ...shifts.flatMap((shift) => getRequiredTypes(types, shift)),
  ];
  const licences = types
    .filter((type) => !type.archived)
    .map((type) => ({ type, ...findBestCertificate(type, certificates, today) }))
    .filter(({ type, certificate }) => certificate || requiredTypes.includes(type));

  return {
    query: combineQueries(typeResult, certificateResult),
    today,
    certificates,
    pastCount: certificateResult.data?.pastCount,
    licences,
  };
}

export function useCertificateSummary() {
  const { query, licences } = useOwnCertificates();
  if (!query.data) return null;
  return {
    count: licences.filter(({ state }) => state !== 'valid').length,
    tone: licences.some(({ state }) => isLapsed(state)) ? 'danger' : 'caution',
  };
}

export function useMyCertificates() {
  const { query, today, certificates, pastCount, licences } = useOwnCertificates({
    pollMs: 15_000,
  });
  const past = useLazyPastRecords(myPastCertificatesQuery, {}, pastCount);
  const loadedCertificates = mergeById(certificates, past.records);
  const [selectedId, setSelectedId] = useState(null);
  const isCurrent = (certificate) =>
    licences.some((licence) => licence.certificate === certificate);
  return {
    query,
    today,
    licences,
    past,
    formerCertificates: loadedCertificates.filter((certificate) => !isCurrent(certificate)),
    selectedCertificate: loadedCertificates.find(({ id }) => id === selectedId),
    setSelectedId,
  };
}

export function useCertificateRemoval({ id, typeName }) {
  const submitAction = useSubmitAction();
  const [isConfirming, setIsConfirming] = useState(false);
  const options = {
    summary: { title: `Remove ${typeName}` },
    successMessage: 'Certificate removed',
  };
  const task = useAsyncTask(() => submitAction('removeCertificate', { id }, options));
  return { ...task, isConfirming, setIsConfirming };
}
