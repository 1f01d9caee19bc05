import { ignoreSmallSkew } from '../../rules/clockSkew';
import { toIso } from '../../rules/time';
import { REQUEST_TIMEOUT_MS } from '../api/httpClient';
import { createStorageError, RequestError } from '../api/RequestError';
import { raceTimeout } from '../raceTimeout';
import { createDelay, createReplayer } from './replayer';

const POSITION_TIMEOUT_MS = 3000;
// Exceeds POSITION_TIMEOUT_MS so that the position is stored before any tab sends the action.
const POSITION_DELAY_MS = 4000;

/** Stores PendingActions in `queue` and replays them. It has no platform imports. */
export function createActionOutbox(dependencies) {
  const { queue, kinds, sendRequest, timeSync, deviceId, actor, getPosition, onSent } =
    dependencies;
  // Response bodies by clientId, for the actions that `submitAndWait` is waiting on.
  const awaitedRecords = new Map();

  async function sendAction(action) {
    const { clientId, envelope, sequenceNumber } = action;
    const request = kinds[action.kind].buildRequest(action.payload);
    const fieldEnvelope = envelope && { ...envelope, sequenceNumber, sentAt: toIso(Date.now()) };
    const body = { ...request.body, ...fieldEnvelope, clientId };
    const { body: record } = await sendRequest({ ...request, body });
    await onSent({ ...action, record });
    if (awaitedRecords.has(clientId)) awaitedRecords.set(clientId, record);
  }

  const { drainQueue, stopReplay } = createReplayer({ queue, sendItem: sendAction });

  async function storeAction({ clientId, kind, payload, summary }) {
    const { isFieldWrite, attachesPosition, isSilent, getOrderingKey } = kinds[kind];
    const deviceMs = Date.now();
    const { lastServerTime, clockOffset } = timeSync.getState();
    const envelope = { deviceAt: toIso(deviceMs), deviceId, lastServerTime, clockOffset };
    const action = {
      clientId,
      kind,
      payload,
      summary,
      actor,
      isSilent,
      occurredAt: toIso(deviceMs + ignoreSmallSkew(clockOffset ?? 0)),
      orderingKey: getOrderingKey?.(payload),
      envelope: isFieldWrite ? envelope : null,
      delay: attachesPosition ? createDelay(POSITION_DELAY_MS) : null,
    };
    try {
      return await queue.addItem(action);
    } catch {
      throw createStorageError();
    }
  }

  async function attachPosition({ clientId, envelope, delay }) {
    const position = await raceTimeout(getPosition(), POSITION_TIMEOUT_MS);
    // After a suspension the action may already have been sent, and its content must not change.
    if (Date.now() - delay.startMs >= POSITION_DELAY_MS) return;
    await queue.updateItem(clientId, { envelope: { ...envelope, ...position }, delay: null });
  }

  /** Resolves once the action is stored. Positioning and sending continue in the background. */
  async function enqueueAction(fields) {
    const action = await storeAction(fields);
    if (action.delay) attachPosition(action).then(drainQueue, drainQueue);
    // A new task, so that the frame showing the action is painted before it is sent.
    else setTimeout(drainQueue);
  }

  /** Resolves to the server's record, or null if still queued. A refusal is dequeued and thrown. */
  async function submitAndWait(fields) {
    const { clientId } = fields;
    awaitedRecords.set(clientId, null);
    try {
      await storeAction(fields);
      await raceTimeout(drainQueue(), REQUEST_TIMEOUT_MS);
      const item = queue.getItems().find((candidate) => candidate.clientId === clientId);
      if (item?.state !== 'refused') return awaitedRecords.get(clientId);
      await queue.removeItem(clientId);
      throw new RequestError(item.error.message, item.error);
    } finally {
      awaitedRecords.delete(clientId);
    }
  }

  return { enqueueAction, submitAndWait, dismissAction: queue.removeItem, drainQueue, stopReplay };
}
