import { EventEmitter } from 'node:events';
import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import { jest } from '@jest/globals';
import { dispatchAfterAcceptBacklog } from '../../server/http/acceptBacklog.js';

let httpServer;
let app;

beforeEach(() => {
  httpServer = new EventEmitter();
  app = jest.fn();
  jest.spyOn(performance, 'now').mockReturnValue(0);
  dispatchAfterAcceptBacklog(httpServer, app);
});
afterEach(() => jest.restoreAllMocks());

function connectAndRequest() {
  const socket = {};
  httpServer.emit('connection', socket);
  httpServer.emit('request', { socket });
  return socket;
}

async function connectOnEachTurn(turnCount) {
  for (let turn = 0; turn < turnCount; turn += 1) {
    connectAndRequest();
    await waitForNextTurn();
  }
}

test('first requests wait until connections stop arriving', async () => {
  await connectOnEachTurn(5);
  expect(app).not.toHaveBeenCalled();
  await waitForNextTurn();
  expect(app).toHaveBeenCalledTimes(5);
});

test('first requests are dispatched after 3 s even if connections keep arriving', async () => {
  await connectOnEachTurn(5);
  performance.now.mockReturnValue(3001);
  await connectOnEachTurn(1);
  expect(app).toHaveBeenCalledTimes(6);
});

test('a later request on an open connection is not deferred', () => {
  const socket = connectAndRequest();
  httpServer.emit('request', { socket });
  expect(app).toHaveBeenCalledTimes(1);
});
