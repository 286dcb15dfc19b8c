import { errorResponseSchema } from '@dove-va/contract/src/error-response';
import { geocodeQuerySchema, geocodeResponseSchema } from '@dove-va/contract/src/geocode';
import type { HttpServer } from '../http/http-server';
import type { Snapshot } from '../map-data/snapshot';

export function registerGeocodeRoute(app: HttpServer, getSnapshot: () => Snapshot): void {
  const schema = {
    summary: 'Positions in Rome that match a typed address, best first',
    querystring: geocodeQuerySchema,
    response: { 200: geocodeResponseSchema, default: errorResponseSchema },
  };
  app.get('/geocode', { schema }, ({ query }, reply) => {
    const results = getSnapshot().geocoder.geocode(query.q, query.limit);
    reply.header('cache-control', 'no-store').send(results);
  });
}
