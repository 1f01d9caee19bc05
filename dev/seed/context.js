import { once } from 'node:events';
import { toIso, toMillis } from '../../rules/time.js';
import { createApp } from '../../server/app.js';
import { createSession } from '../../server/features/auth/sessions.js';
import { createApiAgent } from '../server/apiAgent.js';

/** Starts a private API instance with a settable clock, so that seed steps can write history. */
export async function openSeedContext(services, adminUser) {
  const { db } = services;
  let nowMs = Date.now();
  const getTime = () => nowMs;
  const httpServer = createApp({ ...services, getTime }).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const agentsByUserId = new Map();

  async function getAgent(userId) {
    if (!agentsByUserId.has(userId)) {
      const session = await createSession({ db, now: toIso(Date.now()) }, userId);
      agentsByUserId.set(userId, createApiAgent(httpServer, { ...session, getTime }));
    }
    return agentsByUserId.get(userId);
  }

  const seed = {
    admin: await getAgent(adminUser.id),
    getAgent,
    /** Clamps `instant` to the present, so that nothing is recorded in the future. */
    setTime(instant) {
      nowMs = Math.min(toMillis(instant), Date.now());
    },
    /** Sets `users`, `venue`, `zones` and `posts`, excluding inactive and archived records. */
    async reloadRecords() {
      const isUnarchived = (record) => !record.archived;
      seed.users = (await seed.admin.ok.get('/users')).items.filter((user) => user.active);
      const venues = (await seed.admin.ok.get('/venues')).items.filter(isUnarchived);
      seed.venue = venues.toSorted((a, b) => b.floors.length - a.floors.length)[0];
      seed.zones = seed.venue.floors
        .filter(isUnarchived)
        .flatMap((floor) => floor.zones)
        .filter(isUnarchived);
      seed.posts = seed.zones.flatMap(({ posts, floorId }) =>
        posts.filter(isUnarchived).map((post) => ({ ...post, floorId })),
      );
    },
    /** Also discards the invitations and alerts that seeding queued. */
    async close() {
      httpServer.close();
      await db.raw(
        'select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))',
      );
    },
  };
  return seed;
}
