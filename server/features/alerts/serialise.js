import { formatDateTime } from '../../../rules/time.js';

// Bounds the size of a push payload. The e-mail lists every item.
const MAX_BODY_ITEMS = 5;

// `path` is the screen that the alert opens. `pluralTitle` follows the count of several items.
const ALERT_TYPES = {
  'shift-changed': { path: '/', pluralTitle: 'changes to your shifts' },
  'availability-requested': { path: '/availability' },
  'certificate-expiring': { path: '/certificates', pluralTitle: 'certificates need renewing' },
  'certificate-rejected': { path: '/certificates' },
};

const listParagraphs = (items) =>
  items.length === 1 ? [items[0].text] : items.map(({ title, text }) => `${title}. ${text}`);

/** An item of GET /me/alerts, which is also the push payload. */
export function serialiseAlert({ id, userId, type, items, isRead, createdAt }) {
  const { path, pluralTitle } = ALERT_TYPES[type];
  const onlyItem = items.length === 1 ? items[0] : null;
  const shiftId = onlyItem?.shiftId ?? null;
  const lines = listParagraphs(items).slice(0, MAX_BODY_ITEMS);
  if (items.length > MAX_BODY_ITEMS) lines.push(`And ${items.length - MAX_BODY_ITEMS} more.`);

  return {
    id,
    userId,
    type,
    title: onlyItem?.title ?? `${items.length} ${pluralTitle}`,
    body: lines.join('\n\n'),
    shiftId,
    path: shiftId ? `/shifts/${shiftId}` : path,
    isRead,
    createdAt,
  };
}

/** `alert` is a row of selectDeliverableAlert. */
export function buildAlertMail(alert, publicUrl) {
  const { title, path } = serialiseAlert(alert);
  return {
    to: alert.email,
    subject: title,
    text: [
      `Hello ${alert.userName},`,
      ...listParagraphs(alert.items),
      // Retries can deliver messages out of order, so each one states when it was true.
      `This was correct on ${formatDateTime(alert.createdAt)}. Open Tabard for the latest:\n${publicUrl}${path}`,
      alert.orgName,
    ].join('\n\n'),
  };
}
