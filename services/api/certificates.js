import { updateById, upsertById } from '../../rules/collections';
import { definePostAction, getActionRecord } from './actionHelpers';

export const myCertificatesQuery = { name: 'myCertificates', getPath: () => '/me/certificates' };

export const userCertificatesQuery = {
  name: 'userCertificates',
  getPath: ({ userId }) => `/users/${userId}/certificates`,
  pollMs: 15_000,
  isPersisted: false,
};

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
  return { items: upsertById(body.items, certificate) };
}

function applyReview({ items }, { payload, record }) {
  const changes = record ?? { id: payload.id, review: payload.review, reviewNote: payload.note };
  return { items: updateById(items, changes) };
}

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
    applyTo: {
      myCertificates: ({ items }, { payload }) => ({
        items: items.filter(({ id }) => id !== payload.id),
      }),
    },
  },
  reviewCertificate: {
    buildRequest: ({ id, ...body }) => ({
      method: 'POST',
      path: `/certificates/${id}/review`,
      body,
    }),
    getOrderingKey,
    applyTo: { myCertificates: applyReview, userCertificates: applyReview },
    invalidates: ['licences'],
  },
};
