const ROOT_URL = new URL('../../', import.meta.url);

/**
 * Imports `path`, relative to the project root, with Node's own loader. Jest would load and compile
 * the module's whole graph again for each test file; this does so once per worker. Inside Jest,
 * jestEnvironment.js provides the global.
 */
export const importUnsandboxed =
  globalThis.importUnsandboxed ?? ((path) => import(new URL(path, ROOT_URL).href));
