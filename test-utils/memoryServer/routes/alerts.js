export const createState = () => ({ alerts: [] });

export const handlers = {
  'GET /me/alerts': ({ state, user }) => ({
    items: state.alerts.filter((alert) => alert.userId === user.id),
  }),
  'POST /me/alerts/read'({ state, body }) {
    const alerts = state.alerts.filter(({ id }) => body.alertIds.includes(id));
    for (const alert of alerts) alert.isRead = true;
    return { readCount: alerts.length };
  },
  'POST /me/device-tokens': ({ body }) => body,
};
