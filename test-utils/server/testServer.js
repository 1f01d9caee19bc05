import { importUnsandboxed } from './importUnsandboxed.js';

export const { createTestServer } = await importUnsandboxed(
  'test-utils/server/createTestServer.js',
);

/** Registers Jest hooks that run one server for the test file, and reset it before each test. */
export function setUpTestServer(settingOverrides) {
  const server = createTestServer(settingOverrides);
  beforeAll(server.start);
  beforeEach(server.reset);
  afterAll(server.stop);
  return server;
}
