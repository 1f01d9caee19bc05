import { formatDateWithYear, getLondonDate } from '../../../rules/time.js';
import { raiseAlerts } from '../alerts/service.js';
import { claimDueReminders } from './queries.js';

// A certificate is valid on its expiry date, so -1 is the first day on which it has expired.
const THRESHOLD_DAYS = [120, 30, 7, -1];
// Excludes certificates that were entered long after they expired.
const MIN_REMAINING_DAYS = -14;

function buildReminderItem({ userId, typeName, expiresOn, remainingDays }) {
  const expiryDate = formatDateWithYear(expiresOn);
  if (remainingDays < 0) {
    const text = `It ran out on ${expiryDate}. Add your renewal in Tabard as soon as you have it.`;
    return { userId, title: `Your ${typeName} has expired`, text };
  }
  const text = 'Renew it in good time, then add the new one in Tabard.';
  return { userId, title: `Your ${typeName} expires on ${expiryDate}`, text };
}

/** Alerts the holders of expiring certificates in `context.actor.orgId`, once per threshold. */
export async function raiseExpiryReminders(context) {
  const certificates = await claimDueReminders(context.db, {
    orgId: context.actor.orgId,
    today: getLondonDate(context.now),
    thresholds: THRESHOLD_DAYS,
    minRemainingDays: MIN_REMAINING_DAYS,
  });
  await raiseAlerts(context, 'certificate-expiring', certificates.map(buildReminderItem));
}
