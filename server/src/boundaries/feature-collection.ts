import type { DistrictBoundaries } from '@dove-va/contract/src/boundaries';
import type { DistrictBoundary } from '../map-data/map-data';

export function toFeatureCollection(boundaries: DistrictBoundary[]): DistrictBoundaries {
  return {
    type: 'FeatureCollection',
    features: boundaries.map(({ districtId, geometry }) => ({
      type: 'Feature',
      properties: { districtId },
      geometry,
    })),
  };
}
