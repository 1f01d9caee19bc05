import { randomUUID } from 'node:crypto';
import { createApiAgent } from '../../dev/server/apiAgent.js';
import {
  findFreePort,
  spawnServerProcess,
  startProductionServer,
  stopServerProcess,
} from '../../test-utils/server/productionServer.js';
import { waitUntil } from '../../test-utils/server/waitUntil.js';

let server;
let secondProcess;
let secondUrl;
// The same admin, through each of the two processes.
let agents;

beforeAll(async () => {
  server = await startProductionServer();
  const port = await findFreePort();
  secondUrl = `http://localhost:${port}`;
  secondProcess = await spawnServerProcess({ ...server.env, PORT: String(port) });
});

beforeEach(async () => {
  const admin = await server.createAdmin();
  agents = [admin, createApiAgent(secondUrl, { token: admin.token })];
});

afterAll(async () => {
  await stopServerProcess(secondProcess);
  await server.stop();
});

test('a write sent to both processes is stored once and gets the same response', async () => {
  const body = { clientId: randomUUID(), name: 'The Oval' };
  const [first, second] = await Promise.all(agents.map((agent) => agent.ok.post('/venues', body)));
  expect(second).toEqual(first);
  expect((await agents[1].ok.get('/venues')).items).toHaveLength(1);
});

test('an ETag from one process is valid on the other until a write', async () => {
  const { headers } = await agents[0].get('/venues');
  const pollVenues = () => agents[1].get('/venues').set('If-None-Match', headers.etag);
  expect((await pollVenues()).status).toBe(304);
  await agents[0].ok.post('/venues', { name: 'The Oval' });
  expect((await pollVenues()).status).toBe(200);
});

test('the processes share rate limits', async () => {
  const statuses = [];
  for (let index = 0; index < 12; index += 1) {
    const response = await agents[index % 2].post('/auth/request-code', { email: agents[0].email });
    statuses.push(response.status);
  }
  expect(statuses).toEqual([...Array(10).fill(200), 429, 429]);
});

test('each job runs once', async () => {
  const emails = Array.from({ length: 30 }, (unused, index) => `invited${index}@example.org`);
  await Promise.all(
    emails.map((email, index) => agents[index % 2].ok.post('/users', { name: 'Ben', email })),
  );
  await waitUntil(async () => !(await server.db('graphile_worker.jobs').first()));

  const recipients = server.sentMail.map(({ to }) => to).filter((to) => to.startsWith('invited'));
  expect(recipients.sort()).toEqual(emails.sort());
});
