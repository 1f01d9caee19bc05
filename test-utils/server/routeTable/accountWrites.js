import { randomUUID } from 'node:crypto';
import { buildCsv, buildStaffRows } from '../staffFiles.js';
import { createCertificate, imageBytes, PUBLIC_KEY } from './fixture.js';
import { buildPasskeyRegistration, createPasskey } from './publicRoutes.js';
import {
  ANY_ADMIN,
  ANY_USER,
  FORBIDDEN_TO_OTHERS,
  HIDDEN_FROM_OTHERS,
  OWN_ADMINS,
} from './statuses.js';

const buildUserInput = () => ({
  name: 'Efua Mensah',
  email: `${randomUUID()}@example.org`,
  role: 'captain',
  phone: '07700 900123',
  tabardNumber: '7',
  active: true,
});

const buildUserParams = async ({ createUser }) => ({ id: (await createUser('Tom Doyle')).id });

export const ACCOUNT_WRITE_ROWS = {
  'POST /auth/sign-out': {
    statuses: ANY_USER,
    buildRequest: async ({ server, steward }) => ({ agent: await server.signIn(steward) }),
  },
  'POST /me/calendar/reset': { statuses: ANY_USER },
  'POST /me/calendar/stop': { statuses: ANY_USER },
  'POST /me/badge-keys': {
    statuses: ANY_USER,
    buildRequest: () => ({ input: { publicKey: PUBLIC_KEY } }),
  },
  'POST /me/device-tokens': {
    statuses: ANY_USER,
    // A token identifies a phone, which people of two organisations may share.
    foreignIdStatuses: { 'input.deviceToken': 200 },
    buildRequest: () => ({ input: { deviceToken: randomUUID() } }),
  },
  'POST /me/alerts/read': {
    statuses: ANY_USER,
    // Unknown ids are ignored, because old alerts are deleted.
    foreignIdStatuses: { 'input.alertIds.0': 200 },
    async buildRequest({ steward }) {
      const { items } = await steward.ok.get('/me/alerts');
      return { agent: steward, input: { alertIds: [items[0].id] } };
    },
  },
  'POST /me/shifts/:id/seen': {
    statuses: HIDDEN_FROM_OTHERS,
    buildRequest: ({ steward, shift }) => ({
      agent: steward,
      params: { id: shift.id },
      input: { version: shift.version },
    }),
  },
  'POST /me/passkeys/options': { statuses: ANY_USER },
  'POST /me/passkeys': {
    // Another user's challenge is reported as expired.
    statuses: [400, 400, 400],
    foreignIdStatuses: { 'input.challengeId': 400 },
    async buildRequest(fixture) {
      const { input } = await buildPasskeyRegistration(fixture);
      return { agent: fixture.steward, input };
    },
  },
  'POST /me/passkeys/:id/remove': {
    statuses: HIDDEN_FROM_OTHERS,
    async buildRequest(fixture) {
      const { passkey } = await createPasskey(fixture);
      return { agent: fixture.steward, params: { id: passkey.id } };
    },
  },
  'PUT /files/:id': {
    statuses: FORBIDDEN_TO_OTHERS,
    buildRequest: ({ steward, photo }) => ({
      agent: steward,
      params: { id: photo.id },
      input: { kind: 'photo' },
      bytes: imageBytes,
    }),
  },
  'POST /certificates/:id/remove': {
    statuses: HIDDEN_FROM_OTHERS,
    buildRequest: async (fixture) => ({
      agent: fixture.steward,
      params: { id: (await createCertificate(fixture)).id },
    }),
  },
  'POST /certificates/:id/review': {
    statuses: OWN_ADMINS,
    buildRequest: async (fixture) => ({
      params: { id: (await createCertificate(fixture)).id },
      input: { review: 'checked', note: 'Seen the original' },
    }),
  },
  'POST /users': { statuses: ANY_ADMIN, buildRequest: () => ({ input: buildUserInput() }) },
  'POST /users/invite-all': { statuses: ANY_ADMIN },
  'POST /users/import': {
    statuses: OWN_ADMINS,
    buildRequest: ({ type }) => ({
      input: { dryRun: false, invite: true, certificateTypeId: type.id },
      bytes: buildCsv(buildStaffRows(1)),
    }),
  },
  'PATCH /users/:id': {
    statuses: OWN_ADMINS,
    buildRequest: async (fixture) => ({
      params: await buildUserParams(fixture),
      input: buildUserInput(),
    }),
  },
  'POST /users/:id/invite': {
    statuses: OWN_ADMINS,
    buildRequest: async (fixture) => ({ params: await buildUserParams(fixture) }),
  },
  'POST /users/:id/sign-out': {
    statuses: OWN_ADMINS,
    buildRequest: async (fixture) => ({ params: await buildUserParams(fixture) }),
  },
  'POST /users/:id/portrait': {
    statuses: FORBIDDEN_TO_OTHERS,
    buildRequest: async (fixture) => ({
      params: await buildUserParams(fixture),
      input: { photoFileId: (await fixture.admin.ok.uploadFile(imageBytes)).id },
    }),
  },
};
