import * as z from 'zod';
import type { HttpServer } from '../http/http-server';
import type { Snapshot } from '../map-data/snapshot';

const healthResponseSchema = z.object({
  status: z.literal('ok'),
  mapImport: z.object({ id: z.string(), importedAt: z.iso.datetime() }).nullable(),
});

export function registerHealthRoute(app: HttpServer, getSnapshot: () => Snapshot): void {
  const schema = {
    summary: 'Whether this instance can serve, and which import it serves',
    response: { 200: healthResponseSchema },
  };
  app.get('/health', { schema, config: { rateLimit: false } }, (_request, reply) => {
    const { mapImport } = getSnapshot();
    reply.header('cache-control', 'no-store').send({
      status: 'ok',
      mapImport: mapImport && { id: mapImport.id, importedAt: mapImport.importedAt.toISOString() },
    });
  });
}
