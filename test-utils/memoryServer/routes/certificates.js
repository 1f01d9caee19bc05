export const createState = () => ({ certificates: [] });

export const handlers = {
  'GET /me/certificates': ({ state, user }) => ({
    items: state.certificates.filter((certificate) => certificate.userId === user.id),
  }),
};
