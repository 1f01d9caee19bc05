import { selectDeliverableAlert } from '../../features/alerts/queries.js';
import { buildAlertMail } from '../../features/alerts/serialise.js';
import { deliverMail } from '../../mail/deliver.js';

export const name = 'mail_alert';

export async function runTask({ alertId }, services) {
  const [alert] = await selectDeliverableAlert(services.db, { alertId });
  if (alert) await deliverMail(buildAlertMail(alert, services.settings.publicUrl), services);
}
