import { useMemo } from 'react';
import { BADGE_STEP_MS, getBadgeStep, signBadgeCode } from '../../rules/badgeCode';
import { SECOND_MS } from '../../rules/time';
import { useNow } from '../common/useNow';
import { useSession } from '../data/useSession';

export function useBadgeCode() {
  const { user, badgeKey } = useSession();
  const now = useNow(SECOND_MS);
  const step = getBadgeStep(now);
  const code = useMemo(
    () => signBadgeCode({ userId: user.id, ...badgeKey }, step),
    [user.id, badgeKey, step],
  );
  const remainingMs = (step + 1) * BADGE_STEP_MS - now;
  return {
    code,
    remainingSeconds: remainingMs / SECOND_MS,
    remainingFraction: remainingMs / BADGE_STEP_MS,
  };
}
