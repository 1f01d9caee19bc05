import { definePostAction } from './actionHelpers';

export const myAlertsQuery = { name: 'myAlerts', getPath: () => '/me/alerts', pollMs: 60_000 };

/** Returns the alerts response `body` with `isRead` set on each alert that matches `isTarget`. */
export const applyAlertsRead = (body, isTarget) => ({
  items: body.items.map((alert) => (isTarget(alert) ? { ...alert, isRead: true } : alert)),
});

export const alertActions = {
  markAlertsRead: definePostAction('/me/alerts/read', {
    isSilent: true,
    applyTo: {
      myAlerts: (body, { payload }) =>
        applyAlertsRead(body, (alert) => payload.alertIds.includes(alert.id)),
    },
  }),
};
