import { errorResponseSchema } from '@dove-va/contract/src/error-response';
import { pointsQuerySchema, pointsResponseSchema } from '@dove-va/contract/src/points';
import type { FastifyReply } from 'fastify';
import type { HttpServer } from '../http/http-server';
import { acceptsGzip, JSON_TYPE } from '../http/prepared-body';
import { getMapDataCacheControl } from '../map-data/cache-control';
import type { Snapshot } from '../map-data/snapshot';

/** Fastify sends a Buffer as it is, without the route's response serializer. */
function sendSerializedJson(reply: FastifyReply, json: Buffer) {
  return reply.type(JSON_TYPE).send(json);
}

export function registerPointsRoute(app: HttpServer, getSnapshot: () => Snapshot): void {
  const schema = {
    summary: 'Every drop-off point for a stream within a radius, nearest first',
    querystring: pointsQuerySchema,
    response: { 200: pointsResponseSchema, default: errorResponseSchema },
  };
  app.get('/points', { schema }, async (request, reply) => {
    const snapshot = getSnapshot();
    const { findJson, findGzippedJson } = snapshot.pointFinder;
    reply.headers({ 'cache-control': getMapDataCacheControl(snapshot), vary: 'accept-encoding' });
    if (!acceptsGzip(request)) return sendSerializedJson(reply, findJson(request.query));
    const gzippedJson = await findGzippedJson(request.query);
    return sendSerializedJson(reply.header('content-encoding', 'gzip'), gzippedJson);
  });
}
