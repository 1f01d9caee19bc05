import { importModules } from '../../server/importModules.js';
import { importUnsandboxed } from '../../test-utils/server/importUnsandboxed.js';

const { routes } = await importUnsandboxed('server/features/index.js');

test('every endpoint of the in-memory server exists on the real server', async () => {
  const routeModules = await importModules(
    new URL('../../test-utils/memoryServer/routes/', import.meta.url),
  );
  const memoryEndpoints = routeModules.flatMap(({ handlers }) => Object.keys(handlers));
  const realEndpoints = routes.map(({ method, path }) => `${method} ${path}`);

  expect(memoryEndpoints).not.toEqual([]);
  expect(memoryEndpoints.filter((endpoint) => !realEndpoints.includes(endpoint))).toEqual([]);
});
