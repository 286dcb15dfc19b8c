import type { CollectionPoint } from '@dove-va/contract/src/points';
import type { Centre } from './centre-schema';

export function getCentrePointId(centre: Centre): string {
  return `ama/${centre.id}`;
}

/** Converts an AMA centre to the record that `GET /points` returns for it. */
export function toCollectionPoint(centre: Centre): CollectionPoint {
  const { name, address, lat, lon, streams, openingHours, status, approximateWithinM } = centre;
  const id = getCentrePointId(centre);
  return {
    id,
    kind: 'centre',
    name,
    address,
    lat,
    lon,
    streams,
    openingHours,
    status,
    approximateWithinM,
  };
}
