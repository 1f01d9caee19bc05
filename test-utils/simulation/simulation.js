import { setTimeout as sleep } from 'node:timers/promises';
import { BADGE_ACTIONS, CAPTAIN_ACTIONS } from '../../rules/attendance.js';
import { createSolidImage } from '../server/fixtures.js';
import {
  spawnServerProcess,
  startProductionServer,
  stopServerProcess,
  terminateConnections,
} from '../server/productionServer.js';
import { buildRandomAction } from './actions.js';
import { createActors, PHONES_PER_GROUP } from './actors.js';
import { ACTION_KINDS } from './appModules.js';
import { REQUEST_FAULTS, UPLOAD_FAULTS } from './network.js';
import { checkOutcomes, createCounts } from './outcomes.js';
import { getTrueTime } from './phone.js';

const ACTIONS_PER_PHONE = 25;
const SERVER_FAULT_INTERVAL = 4;
const RESTART_PROBABILITY = 0.05;
const MAX_DRAIN_ROUNDS = 1000;
const DRAIN_INTERVAL_MS = 20;

async function restartAtRandom({ phone, getRandom }, processFaultCounts, draftFileIds) {
  if (getRandom() >= RESTART_PROBABILITY) return false;
  await sleep(getRandom() * 20);
  processFaultCounts.appRestarts += 1;
  await phone.restartApp(draftFileIds);
  return true;
}

/** Follows the app's forms, which store each photo, queue it, and then queue the action. */
async function performAction(actor, processFaultCounts) {
  const { phone } = actor;
  const action = buildRandomAction(actor);
  const { clientId, kind, payload, photos } = action;
  const fileIds = photos.map(({ fileId }) => fileId);
  for (const { fileId, width, height } of photos) {
    const bytes = await createSolidImage(width, height).jpeg().toBuffer();
    await phone.storePhoto(fileId, new Uint8Array(bytes));
  }
  // After a restart part-way through a submit, the user submits the form's draft again.
  do {
    for (const fileId of fileIds) await phone.enqueuePhoto(fileId);
  } while (photos.length > 0 && (await restartAtRandom(actor, processFaultCounts, fileIds)));

  const savedAtMs = getTrueTime();
  await phone.enqueueAction({ clientId, kind, payload });
  actor.savedActions.push({ ...action, savedAtMs });
  await restartAtRandom(actor, processFaultCounts);
}

async function injectServerFault(server, processFaultCounts) {
  if (processFaultCounts.serverKills > processFaultCounts.connectionCuts) {
    processFaultCounts.connectionCuts += 1;
    await terminateConnections(server);
  } else {
    processFaultCounts.serverKills += 1;
    await stopServerProcess(server.childProcess, 'SIGKILL');
    server.childProcess = await spawnServerProcess(server.env);
  }
}

async function drainPhone(phone) {
  const hasUnsentItems = () => phone.getQueuedItems().some((item) => item.state !== 'refused');
  for (let round = 0; round < MAX_DRAIN_ROUNDS && hasUnsentItems(); round += 1) {
    await phone.drainQueues();
    await sleep(DRAIN_INTERVAL_MS);
  }
}

/** Dismisses each refused action and restarts the app, after which a phone should hold nothing. */
async function countLeftovers(phones) {
  const counts = createCounts(['leftoverQueueItems', 'leftoverFiles']);
  for (const phone of phones) {
    const refusedItems = phone.getQueuedItems().filter((item) => item.state === 'refused');
    for (const { clientId } of refusedItems) await phone.dismissAction(clientId);
    await phone.restartApp();
    counts.leftoverQueueItems += phone.getQueuedItems().length;
    counts.leftoverFiles += phone.countFiles();
  }
  return counts;
}

function listUncoveredKinds(storedKinds) {
  const fieldKinds = Object.keys(ACTION_KINDS).filter((kind) => ACTION_KINDS[kind].isFieldWrite);
  const kinds = [...fieldKinds, ...BADGE_ACTIONS, ...CAPTAIN_ACTIONS];
  return kinds.filter((kind) => !storedKinds.has(kind));
}

/**
 * `actionCount` must be a multiple of ACTIONS_PER_PHONE * PHONES_PER_GROUP. `seed` fixes each
 * phone's actions, clock and network faults, and so `outcomeCounts`. Timing is not deterministic.
 */
export async function runSimulation({ actionCount, seed }) {
  const faultCounts = {
    requests: createCounts(REQUEST_FAULTS),
    uploads: createCounts(UPLOAD_FAULTS),
    processes: createCounts(['appRestarts', 'serverKills', 'connectionCuts']),
  };
  const server = await startProductionServer();
  let phones = [];
  try {
    const groupCount = actionCount / ACTIONS_PER_PHONE / PHONES_PER_GROUP;
    const actors = await createActors(server, { groupCount, seed, faultCounts });
    phones = actors.map(({ phone }) => phone);

    for (let round = 1; round <= ACTIONS_PER_PHONE; round += 1) {
      await Promise.all(actors.map((actor) => performAction(actor, faultCounts.processes)));
      // The first phone has finished while the others' writes are still in flight.
      await phones[0].drainActions();
      if (round % SERVER_FAULT_INTERVAL === 0)
        await injectServerFault(server, faultCounts.processes);
    }
    await Promise.all(phones.map(drainPhone));

    // A refusal counts as visible only if it survives a restart.
    await Promise.all(phones.map((phone) => phone.restartApp()));
    const { outcomeCounts, failureCounts, storedKinds } = await checkOutcomes(server.db, actors);
    return {
      faultCounts,
      outcomeCounts,
      failureCounts: { ...failureCounts, ...(await countLeftovers(phones)) },
      uncoveredKinds: listUncoveredKinds(storedKinds),
    };
  } finally {
    for (const phone of phones) phone.stopApp();
    await server.stop();
  }
}
