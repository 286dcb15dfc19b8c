import { boundariesResponseSchema } from '@dove-va/contract/src/boundaries';
import type { HttpServer } from '../http/http-server';
import { sendPreparedBody } from '../http/prepared-body';
import { getMapDataCacheControl } from '../map-data/cache-control';
import type { Snapshot } from '../map-data/snapshot';

export function registerBoundariesRoute(app: HttpServer, getSnapshot: () => Snapshot): void {
  const schema = {
    summary: 'Boundaries of the municipi, as GeoJSON',
    response: { 200: boundariesResponseSchema },
  };
  app.get('/boundaries', { schema }, (_request, reply) => {
    const snapshot = getSnapshot();
    sendPreparedBody(reply, snapshot.boundaries, getMapDataCacheControl(snapshot));
  });
}
