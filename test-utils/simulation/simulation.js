import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { groupBy } from '../../rules/collections.js';
import { getLondonDate, HOUR_MS, SECOND_MS, toIso, toMillis } from '../../rules/time.js';
import { createEventFixture } from '../server/fixtures.js';
import {
  spawnServerProcess,
  startProductionServer,
  stopServerProcess,
  terminateConnections,
} from '../server/productionServer.js';
import { createSeededRandom } from '../server/random.js';
import { createPhone, getTrueTime } from './phone.js';

const ACTIONS_PER_PHONE = 25;
const SERVER_FAULT_INTERVAL = 4;
const RESTART_PROBABILITY = 0.05;
const MAX_DRAIN_ROUNDS = 200;
const TIME_TOLERANCE_MS = 30 * SECOND_MS;

async function createActors(server, { phoneCount, seed, faultCounts }) {
  const interval = { start: toIso(Date.now() - HOUR_MS), end: toIso(Date.now() + 4 * HOUR_MS) };
  const fixture = await createEventFixture(server, {
    date: getLondonDate(interval.start),
    interval,
  });
  const actors = [];
  for (let index = 0; index < phoneCount; index += 1) {
    const getRandom = createSeededRandom(`${seed} actions ${index}`);
    const user = await fixture.createUser(`Steward ${index}`);
    const shift = await fixture.saveShift({ userId: user.id });
    const clockSkewMs = index % 3 === 0 ? Math.round((getRandom() - 0.5) * 48 * HOUR_MS) : 0;
    const getNetworkRandom = createSeededRandom(`${seed} network ${index}`);
    const phone = await createPhone({
      serverUrl: server.url,
      user,
      clockSkewMs,
      getRandom: getNetworkRandom,
      faultCounts,
    });
    actors.push({ phone, shift, floorId: fixture.floor.id, getRandom, lastConcernId: null });
  }
  return actors;
}

/**
 * `clientId` is also stored in a free-text field, to identify the action's entries. A check-out before
 * any check-in and a repeated withdrawal are refused by the server.
 */
function buildRandomAction(actor, clientId) {
  const { shift, floorId, lastConcernId } = actor;
  const choice = actor.getRandom();
  if (choice < 0.5) {
    const action = choice < 0.25 ? 'check_in' : 'check_out';
    return { kind: 'recordAttendance', payload: { shiftId: shift.id, action, reason: clientId } };
  }
  if (choice < 0.7 && lastConcernId) {
    return {
      kind: 'withdrawConcern',
      payload: { concernId: lastConcernId, transition: 'withdraw', note: clientId },
    };
  }
  actor.lastConcernId = clientId;
  const fields = {
    eventId: shift.eventId,
    floorId,
    x: 0.5,
    y: 0.5,
    category: 'Other',
    description: clientId,
  };
  return { kind: 'reportConcern', payload: { fields } };
}

async function performAction(actor, savedActions, faultCounts) {
  const clientId = randomUUID();
  const savedAtMs = getTrueTime();
  await actor.phone.enqueueAction({ clientId, ...buildRandomAction(actor, clientId) });
  savedActions.push({ clientId, savedAtMs });
  if (actor.getRandom() < RESTART_PROBABILITY) {
    await sleep(actor.getRandom() * 20);
    faultCounts.appRestarts += 1;
    await actor.phone.restartApp();
  }
}

async function injectServerFault(server, faultCounts) {
  if (faultCounts.serverKills > faultCounts.connectionCuts) {
    faultCounts.connectionCuts += 1;
    await terminateConnections(server);
  } else {
    faultCounts.serverKills += 1;
    await stopServerProcess(server.childProcess, 'SIGKILL');
    server.childProcess = await spawnServerProcess(server.env);
  }
}

async function countOutcomes(db, savedActions, queuedItems) {
  const { rows } = await db.raw(`
    select "occurredAt",
      coalesce(detail ->> 'reason', detail ->> 'note', detail #>> '{concern,description}') as marker
    from entries where kind in ('attendance', 'concern')`);
  const entriesByMarker = groupBy(rows, (row) => row.marker);
  const refusedIds = new Set(
    queuedItems.filter((item) => item.error?.message).map((item) => item.clientId),
  );

  const counts = { storedOnce: 0, refused: 0, lost: 0, duplicated: 0, mistimed: 0 };
  for (const { clientId, savedAtMs } of savedActions) {
    const entries = entriesByMarker.get(clientId) ?? [];
    const outcomeCount = entries.length + Number(refusedIds.has(clientId));
    if (outcomeCount === 0) counts.lost += 1;
    else if (outcomeCount > 1) counts.duplicated += 1;
    else if (entries.length === 0) counts.refused += 1;
    else if (Math.abs(toMillis(entries[0].occurredAt) - savedAtMs) > TIME_TOLERANCE_MS)
      counts.mistimed += 1;
    else counts.storedOnce += 1;
  }
  return counts;
}

/** `seed` fixes each phone's actions, clock and network faults. Timing is not deterministic. */
export async function runSimulation({ actionCount, seed }) {
  const faultCounts = {
    droppedRequests: 0,
    lostResponses: 0,
    duplicateRequests: 0,
    appRestarts: 0,
    serverKills: 0,
    connectionCuts: 0,
  };
  const savedActions = [];
  const server = await startProductionServer();
  try {
    const actors = await createActors(server, {
      phoneCount: actionCount / ACTIONS_PER_PHONE,
      seed,
      faultCounts,
    });
    const drainQueues = () => Promise.all(actors.map(({ phone }) => phone.drainQueue()));
    const getQueuedItems = () => actors.flatMap(({ phone }) => phone.getQueuedItems());

    for (let round = 1; round <= ACTIONS_PER_PHONE; round += 1) {
      await Promise.all(actors.map((actor) => performAction(actor, savedActions, faultCounts)));
      // The first phone has finished while the others' writes are still in flight.
      await actors[0].phone.drainQueue();
      if (round % SERVER_FAULT_INTERVAL === 0) await injectServerFault(server, faultCounts);
    }
    for (let round = 0; round < MAX_DRAIN_ROUNDS; round += 1) {
      if (getQueuedItems().some((item) => item.state !== 'refused')) await drainQueues();
    }

    await Promise.all(actors.map(({ phone }) => phone.restartApp()));
    return {
      faultCounts,
      outcomeCounts: await countOutcomes(server.db, savedActions, getQueuedItems()),
    };
  } finally {
    await server.stop();
  }
}
