import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from './support/fixtures.js';

// Strings that occur only in dev/: the test logins, the API URL setting and the device lock prompt.
const DEV_MARKER_PATTERN = /aldermoor\.example|DEV_API_URL|simulate a successful face check/;

test('the production web build contains nothing from dev/', async () => {
  const scriptPaths = (await readdir('dist', { recursive: true })).filter((path) =>
    path.endsWith('.js'),
  );
  expect(scriptPaths).not.toEqual([]);
  for (const path of scriptPaths) {
    expect(DEV_MARKER_PATTERN.test(await readFile(join('dist', path), 'utf8')), path).toBe(false);
  }
});

test('the main bundle is served compressed and immutable', async ({ request, server }) => {
  const html = await (await request.get(server.url)).text();
  const [, bundlePath] = /src="(\/_expo[^"]+)"/.exec(html);
  const response = await request.get(server.url + bundlePath);
  expect(response.headers()).toMatchObject({
    'content-encoding': 'br',
    'cache-control': expect.stringContaining('immutable'),
  });
});
