import { myConcernsQuery } from '../../services/api/concerns';
import { compareOldestFirst } from '../../utils/concerns';
import { useServerQuery } from '../data/useServerQuery';

export function useMyReports() {
  const query = useServerQuery(myConcernsQuery);
  return { query, concerns: [...(query.data?.items ?? [])].sort(compareOldestFirst).reverse() };
}
