import { ALL_ROLES } from '../../rules/roles';
import { accountRoutes } from './account';
import { availabilityRoutes } from './availability';
import { boardRoutes } from './board';
import { captainRoutes } from './captain';
import { certificateRoutes } from './certificates';
import { concernRoutes } from './concerns';
import { evidenceRoutes } from './evidence';
import { rotaRoutes } from './rota';
import { setupRoutes } from './setup';
import { shiftRoutes } from './shifts';

// docs/architecture.md describes the fields of a route definition.
const DEFINITIONS = [
  ...accountRoutes,
  ...availabilityRoutes,
  ...boardRoutes,
  ...captainRoutes,
  ...certificateRoutes,
  ...concernRoutes,
  ...evidenceRoutes,
  ...rotaRoutes,
  ...setupRoutes,
  ...shiftRoutes,
];

const DEFAULTS = { roles: ALL_ROLES, useSummary: () => null, useBackgroundWork: () => {} };

/** The arguments for `navigation.navigate` that open `route` from anywhere in the stack. */
function buildNavigateArgs(route, params) {
  return route.tab ? ['Tabs', { screen: route.name, params }, { pop: true }] : [route.name, params];
}

export const SIGNED_IN_ROUTES = DEFINITIONS.map((route) => ({
  ...DEFAULTS,
  ...route,
  getNavigateArgs: (params) => buildNavigateArgs(route, params),
}));

export const getTabRoutes = (routes) =>
  routes.filter((route) => route.tab).sort((a, b) => a.tab.order - b.tab.order);

export const getStackRoutes = (routes) => routes.filter((route) => !route.tab);
