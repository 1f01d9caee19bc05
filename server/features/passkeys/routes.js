import { ALL_ROLES } from '../../../rules/roles.js';
import { passkeyRegistrationSchema, passkeySignInSchema } from '../../../rules/schemas/auth.js';
import { definePublicRoute, defineReadRoute, defineWriteRoute } from '../../http/routes.js';
import { limitFailuresByIp } from '../auth/service.js';
import { getAndroidAssociation, getAppleAssociation } from './relyingParty.js';
import {
  createRegistrationOptions,
  listOwnPasskeys,
  registerPasskey,
  removeOwnPasskey,
} from './service.js';
import { createSignInOptions, verifyPasskey } from './signIn.js';

const WRITE_OPTIONS = { roles: ALL_ROLES, invalidatesOrganisation: false, isRateLimited: true };

export default [
  defineReadRoute('GET /me/passkeys', { roles: ALL_ROLES }, listOwnPasskeys),
  defineWriteRoute(
    'POST /me/passkeys/options',
    { ...WRITE_OPTIONS, requiresClientId: false },
    createRegistrationOptions,
  ),
  defineWriteRoute(
    'POST /me/passkeys',
    { ...WRITE_OPTIONS, schema: passkeyRegistrationSchema },
    registerPasskey,
  ),
  defineWriteRoute('POST /me/passkeys/:id/remove', WRITE_OPTIONS, removeOwnPasskey),
  definePublicRoute('POST /auth/passkey-options', {}, limitFailuresByIp(createSignInOptions)),
  definePublicRoute(
    'POST /auth/verify-passkey',
    { schema: passkeySignInSchema },
    limitFailuresByIp(verifyPasskey),
  ),
  definePublicRoute(
    'GET /.well-known/apple-app-site-association',
    { mountAtRoot: true },
    getAppleAssociation,
  ),
  definePublicRoute(
    'GET /.well-known/assetlinks.json',
    { mountAtRoot: true },
    getAndroidAssociation,
  ),
];
