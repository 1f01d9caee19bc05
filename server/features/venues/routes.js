import { ADMIN_ROLES, ALL_ROLES } from '../../../rules/roles.js';
import { listScopeSchema, pageSchema } from '../../../rules/schemas/listScopes.js';
import * as schemas from '../../../rules/schemas/venues.js';
import { defineReadRoute, defineWriteRoute } from '../../http/routes.js';
import { listArchivedLocations, listVenues } from './lists.js';
import * as service from './service.js';

const defineAdminWrite = (endpoint, schema, handler) =>
  defineWriteRoute(endpoint, { roles: ADMIN_ROLES, schema }, handler);

export default [
  defineReadRoute(
    'GET /venues',
    { roles: ALL_ROLES, schema: listScopeSchema, getTopics: () => [] },
    listVenues,
  ),
  defineReadRoute(
    'GET /venues/:id/archived',
    { roles: ADMIN_ROLES, schema: pageSchema, getTopics: () => [] },
    listArchivedLocations,
  ),
  defineAdminWrite('POST /venues', schemas.venueSchema, service.createVenue),
  defineAdminWrite('PATCH /venues/:id', schemas.venuePatchSchema, service.updateVenue),
  defineAdminWrite('POST /floors', schemas.floorSchema, service.createFloor),
  defineAdminWrite('PATCH /floors/:id', schemas.floorPatchSchema, service.updateFloor),
  defineAdminWrite('POST /zones', schemas.zoneSchema, service.createZone),
  defineAdminWrite('PATCH /zones/:id', schemas.zonePatchSchema, service.updateZone),
  defineAdminWrite('POST /posts', schemas.postSchema, service.createPost),
  defineAdminWrite('PATCH /posts/:id', schemas.postPatchSchema, service.updatePost),
];
