import { definePostAction } from './actionHelpers';

// A shift change is found sooner, by the poll of My Shifts.
export const myAlertsQuery = { name: 'myAlerts', getPath: () => '/me/alerts', pollMs: 2 * 60_000 };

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
