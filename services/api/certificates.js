import { updateById, upsertById } from '../../rules/collections';
import { definePostAction, getActionRecord } from './actionHelpers';
import { buildQueryString, definePastQuery } from './queryHelpers';

export const myCertificatesQuery = {
  name: 'myCertificates',
  getPath: () => '/me/certificates?scope=current',
};

export const myPastCertificatesQuery = definePastQuery('myPastCertificates', '/me/certificates');

const defineUserCertificatesQuery = (name, scope) => ({
  name,
  getPath: ({ userId, ...params }) =>
    `/users/${userId}/certificates?${buildQueryString({ scope, ...params })}`,
  pollMs: 15_000,
  isPersisted: false,
});

export const userCertificatesQuery = defineUserCertificatesQuery('userCertificates', 'current');
export const userPastCertificatesQuery = defineUserCertificatesQuery(
  'userPastCertificates',
  'past',
);

/** Every active user, with the state of each certificate type that they need or hold. */
export const licencesQuery = { name: 'licences', getPath: () => '/licences', pollMs: 15_000 };

/** Adds the certificate of `action` to a list, if that list belongs to its holder, `userId`. */
function applyNewCertificate(body, action, { userId }) {
  const record = getActionRecord(action);
  if (record.userId !== userId) return body;
  const certificate = {
    review: 'unchecked',
    isPending: false,
    ...record,
    expiresOn: record.expiresOn ?? record.computedExpiresOn,
  };
  return { ...body, items: upsertById(body.items, certificate) };
}

function applyReview(body, { payload, record }) {
  const changes = record ?? { id: payload.id, review: payload.review, reviewNote: payload.note };
  return { ...body, items: updateById(body.items, changes) };
}

const applyRemoval = (body, { payload }) => ({
  ...body,
  items: body.items.filter(({ id }) => id !== payload.id),
});

const getOrderingKey = () => 'certificates';

export const certificateActions = {
  addCertificate: definePostAction('/certificates', {
    isFieldWrite: true,
    getOrderingKey,
    applyTo: {
      myCertificates: (body, action) =>
        applyNewCertificate(body, action, { userId: action.actor.id }),
      userCertificates: applyNewCertificate,
    },
    invalidates: ['licences'],
  }),
  removeCertificate: {
    buildRequest: ({ id }) => ({ method: 'POST', path: `/certificates/${id}/remove` }),
    getOrderingKey,
    applyTo: { myCertificates: applyRemoval, myPastCertificates: applyRemoval },
  },
  reviewCertificate: {
    buildRequest: ({ id, ...body }) => ({
      method: 'POST',
      path: `/certificates/${id}/review`,
      body,
    }),
    getOrderingKey,
    applyTo: {
      myCertificates: applyReview,
      userCertificates: applyReview,
      userPastCertificates: applyReview,
    },
    invalidates: ['licences'],
  },
};
