import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { myConcernsQuery } from '../../services/api/concerns';
import { usePreparePosition } from '../common/usePreparePosition';
import { useServerQuery } from '../data/useServerQuery';
import { useReportDefaults } from './useReportDefaults';

/** `submittedConcern` is the report just made. Leaving the tab clears it, so the form shows next. */
export function useReportConcern() {
  const navigation = useNavigation();
  const [submittedId, setSubmittedId] = useState(null);
  const { data } = useServerQuery(myConcernsQuery, {}, { enabled: Boolean(submittedId) });
  usePreparePosition();
  useEffect(() => navigation.addListener('blur', () => setSubmittedId(null)), [navigation]);

  return {
    defaults: useReportDefaults(),
    submittedConcern: data?.items.find(({ id }) => id === submittedId),
    setSubmittedId,
  };
}
