import { readdir } from 'node:fs/promises';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import { handleNotFound } from '../http/error-handler';
import type { HttpServer } from '../http/http-server';

const INDEX_FILE = 'index.html';

/** Expo puts a content hash in the name of every file under these directories. */
const HASHED_PATH_PATTERN = /^(_expo\/static|assets)\//;
/** A missing file under these directories is an error, never a screen of the app. */
const RESERVED_PATH_PATTERN = /^(_expo|assets|basemap)\//;

async function listFiles(directory: string): Promise<Set<string>> {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  const files = entries
    .filter((entry) => entry.isFile() && !entry.name.startsWith('.'))
    .map((entry) => path.relative(directory, path.join(entry.parentPath, entry.name)));
  return new Set(files.map((file) => file.replaceAll(path.sep, '/')));
}

/** Serves the files that `webDirectory` holds now, and `index.html` for other HTML navigations. */
export async function registerWebRoutes(app: HttpServer, webDirectory: string): Promise<void> {
  const files = await listFiles(webDirectory);
  await app.register(fastifyStatic, {
    root: webDirectory,
    serve: false,
    preCompressed: true,
    cacheControl: false,
  });

  app.get<{ Params: { '*': string } }>('/*', { schema: { hide: true } }, (request, reply) => {
    const requestedPath = request.params['*'];
    const isNavigation =
      request.headers.accept?.includes('text/html') && !RESERVED_PATH_PATTERN.test(requestedPath);
    const isScreen = requestedPath === '' || (isNavigation && !files.has(requestedPath));
    const file = isScreen ? INDEX_FILE : requestedPath;
    if (!files.has(file)) handleNotFound();
    const isHashed = HASHED_PATH_PATTERN.test(file);
    reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    return reply.sendFile(file);
  });
}
