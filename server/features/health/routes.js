import { definePublicRoute } from '../../http/routes.js';

async function getHealth({ db }) {
  await db.raw('select 1');
  return { product: 'tabard', status: 'ok' };
}

export default [
  definePublicRoute('GET /health', {}, getHealth),
  // Without this route, /health would serve index.html with status 200 while the database is down.
  definePublicRoute('GET /health', { mountAtRoot: true }, getHealth),
];
