import { selectDeliverableAlert } from '../../features/alerts/queries.js';
import { serialiseAlert } from '../../features/alerts/serialise.js';

export const name = 'push_alert';

export async function runTask({ alertId }, { db, pushChannel }) {
  const [alert] = await selectDeliverableAlert(db, { alertId });
  if (alert) await pushChannel.send([alert.userId], serialiseAlert(alert));
}
