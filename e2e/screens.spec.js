import { seedDatabase } from '../dev/seed/index.js';
import { TEST_LOGINS } from '../dev/seed/users.js';
import { ALL_ROLES } from '../rules/roles.js';
import { toIso } from '../rules/time.js';
import { createLogger } from '../server/logger.js';
import { startProductionServer } from '../test-utils/server/productionServer.js';
import { findViolations } from './support/accessibility.js';
import { getButton, openPath } from './support/actions.js';
import { test as sharedServerTest, expect } from './support/fixtures.js';
import { readRouteDefinitions } from './support/routeDefinitions.js';

const SERIOUS_IMPACTS = ['serious', 'critical'];

const test = sharedServerTest.extend({
  server: [
    async ({}, provide) => {
      const server = await startProductionServer();
      await seedDatabase({
        db: server.db,
        log: createLogger('error'),
        settings: { publicUrl: server.url, trustProxy: 0, databaseUrl: server.env.DATABASE_URL },
        mailer: { send: async () => {} },
        pushChannel: null,
      });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
});

// One worker runs the whole file, so the database is seeded once.
test.describe.configure({ mode: 'default' });

/** A value for each path parameter. `shiftId` is undefined for a user with no current shift. */
async function loadPathParams(db, email) {
  const now = toIso(Date.now());
  const user = await db('users').where({ email }).first();
  const liveShifts = await db('shifts').where('start', '<=', now).where('end', '>', now);
  const event = await db('events').where({ id: liveShifts[0].eventId }).first();
  const concerns = await db('concerns').where({ eventId: event.id });
  const findOwnRow = (rows) => rows.find(({ userId }) => userId === user.id);
  return {
    userId: user.id,
    eventId: event.id,
    venueId: event.venueId,
    fileId: event.briefingFileId,
    shiftId: findOwnRow(liveShifts)?.id,
    concernId: (findOwnRow(concerns) ?? concerns[0]).id,
  };
}

async function findSeriousViolations(page) {
  const violations = await findViolations(page);
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

for (const role of ALL_ROLES) {
  test(`every ${role} screen opens with no console error or serious axe finding`, async ({
    openApp,
    server,
  }) => {
    const params = await loadPathParams(server.db, TEST_LOGINS[role]);
    const colorScheme = role === 'captain' ? 'dark' : 'light';
    const page = await openApp(
      { id: params.userId, role },
      { colorScheme, reducedMotion: 'reduce' },
    );
    const routes = readRouteDefinitions().filter(
      ({ path, roles }) => roles.includes(role) && !(role === 'admin' && path.includes(':shiftId')),
    );

    for (const route of routes) {
      await test.step(`/${route.path}`, async () => {
        const path = route.path.replace(/:(\w+)/g, (match, name) => params[name] ?? match);
        expect(path, 'loadPathParams must supply every parameter').not.toContain(':');
        await openPath(page, path);
        await expect(page).toHaveTitle(new RegExp(`${route.title.replace('?', '\\?')} · Tabard$`));
        await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
        await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
        await expect(getButton(page, /^(Retry|Try again)$/)).toHaveCount(0);
        expect.soft(await findSeriousViolations(page)).toEqual([]);
      });
    }
  });
}
