import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { createTestApp } from '../../../test/support/test-app';
import { registerWebRoutes } from './web-routes';

const INDEX_HTML = '<!doctype html>';
const SCRIPT_URL = '/_expo/static/js/web/entry-0a1b.js';
const NAVIGATION_HEADERS = { accept: 'text/html,*/*' };
const FILES = {
  'outside.txt': 'outside',
  'web/index.html': INDEX_HTML,
  'web/sw.js': 'worker',
  'web/manifest.json': '{}',
  'web/assets/icon.0a1b.png': 'icon',
  'web/_expo/static/js/web/[id]-0a1b.js': 'chunk',
  [`web${SCRIPT_URL}`]: 'script',
  [`web${SCRIPT_URL}.br`]: brotliCompressSync('script'),
  [`web${SCRIPT_URL}.gz`]: gzipSync('script'),
};

let app;
let directory;

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'dove-va-web-'));
  for (const [name, content] of Object.entries(FILES)) {
    await mkdir(path.dirname(path.join(directory, name)), { recursive: true });
    await writeFile(path.join(directory, name), content);
  }
  ({ app } = await createTestApp());
  await registerWebRoutes(app, path.join(directory, 'web'));
});

afterAll(() => rm(directory, { recursive: true }));

describe('web app', () => {
  it.each(['/', '/item/battery', '/centres?stream=oil'])(
    'serves index.html for a navigation to %s',
    async (url) => {
      const response = await app.inject({ url, headers: NAVIGATION_HEADERS });
      expect([response.statusCode, response.body]).toEqual([200, INDEX_HTML]);
    },
  );

  it('answers 404 for an unknown path that is not a navigation', async () => {
    expect((await app.inject('/item/battery')).statusCode).toBe(404);
  });

  it('answers 404 for the script of an old release, even to a navigation', async () => {
    const url = '/_expo/static/js/web/entry-old.js';
    expect((await app.inject({ url, headers: NAVIGATION_HEADERS })).statusCode).toBe(404);
  });

  it.each([
    [SCRIPT_URL, 'public, max-age=31536000, immutable'],
    ['/_expo/static/js/web/%5Bid%5D-0a1b.js', 'public, max-age=31536000, immutable'],
    ['/assets/icon.0a1b.png', 'public, max-age=31536000, immutable'],
    ['/', 'no-cache'],
    ['/sw.js', 'no-cache'],
    ['/manifest.json', 'no-cache'],
  ])('serves %s with Cache-Control %s', async (url, cacheControl) => {
    const { statusCode, headers } = await app.inject(url);
    expect([statusCode, headers['cache-control']]).toEqual([200, cacheControl]);
  });

  it.each([
    ['gzip, deflate, br', 'br', '.br'],
    ['gzip', 'gzip', '.gz'],
  ])('answers Accept-Encoding %s with the %s file', async (accepted, encoding, extension) => {
    const response = await app.inject({
      url: SCRIPT_URL,
      headers: { 'accept-encoding': accepted },
    });
    expect(response.headers['content-encoding']).toBe(encoding);
    expect(response.headers['content-type']).toContain('javascript');
    expect(response.rawPayload).toEqual(FILES[`web${SCRIPT_URL}${extension}`]);
  });

  it.each([
    [{ range: 'bytes=900-999' }, 416],
    [{ 'if-match': '"other"' }, 412],
  ])('answers the unsatisfiable condition %j with %d', async (headers, expectedStatus) => {
    expect((await app.inject({ url: SCRIPT_URL, headers })).statusCode).toBe(expectedStatus);
  });

  it('serves the plain file where no compressed one exists', async () => {
    const response = await app.inject({
      url: '/sw.js',
      headers: { 'accept-encoding': 'br, gzip' },
    });
    expect(response.body).toBe('worker');
  });

  it.each(['/..%2foutside.txt', '/%2e%2e/outside.txt'])(
    'serves nothing outside the directory for %s',
    async (url) => {
      expect((await app.inject(url)).statusCode).toBe(404);
    },
  );
});
