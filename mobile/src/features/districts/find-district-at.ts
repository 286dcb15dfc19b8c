import type { DistrictBoundaries } from '@dove-va/contract/src/boundaries';
import type { Coordinates } from '@dove-va/contract/src/coordinates';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

/** Returns the id of the district that contains the position, or null. */
export function findDistrictAt(boundaries: DistrictBoundaries, { lat, lon }: Coordinates) {
  const feature = boundaries.features.find(({ geometry }) =>
    booleanPointInPolygon([lon, lat], geometry),
  );
  return feature?.properties.districtId ?? null;
}
