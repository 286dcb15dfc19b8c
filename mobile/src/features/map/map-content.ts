import type { Coordinates } from '@dove-va/contract/src/coordinates';
import { computeDistanceM } from '@dove-va/contract/src/haversine';
import { toGeoJSON } from '@mapbox/polyline';
import type { Feature, FeatureCollection, Geometry, Point } from 'geojson';

export type MapBounds = [west: number, south: number, east: number, north: number];

const ROME_BOUNDS: MapBounds = [12.37, 41.79, 12.62, 42];
/** About 200 m: the least that the map shows on each side of its centre. */
const MIN_HALF_SPAN_DEGREES = 0.002;
/** An origin farther than this from every pin is outside the basemap, and is left out of view. */
const MAX_ORIGIN_DISTANCE_M = 60_000;

export interface MapPin extends Coordinates {
  id: string;
  /** One or two characters. A pin without a label has a dot. */
  label?: string;
  isSelected: boolean;
}

export interface MapContent {
  /** Where pins overlap, the earlier one is on top. */
  pins: MapPin[];
  origin: Coordinates | null;
  /** An encoded polyline with a precision of 5. */
  routePolyline?: string;
}

function createPoint({ lat, lon }: Coordinates): Point {
  return { type: 'Point', coordinates: [lon, lat] };
}

function createFeature(geometry: Geometry, properties: Feature['properties']): Feature {
  return { type: 'Feature', geometry, properties };
}

/** Returns the features that the overlay layers select by their `role` property. */
export function createOverlayFeatures({
  pins,
  origin,
  routePolyline,
}: MapContent): FeatureCollection {
  const features = pins.map((pin, index) =>
    createFeature(createPoint(pin), {
      role: 'pin',
      pinId: pin.id,
      label: pin.label ?? '',
      isSelected: pin.isSelected,
      rank: pin.isSelected ? 0 : index + 1,
    }),
  );
  if (origin) features.push(createFeature(createPoint(origin), { role: 'origin' }));
  if (routePolyline) features.push(createFeature(toGeoJSON(routePolyline), { role: 'route' }));
  return { type: 'FeatureCollection', features };
}

function computeRange(values: number[]): [min: number, max: number] {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const padding = Math.max(0, MIN_HALF_SPAN_DEGREES - (max - min) / 2);
  return [min - padding, max + padding];
}

/** Returns the bounds that hold the pins, the origin and the route, or Rome if there is no pin. */
export function computeBounds({ pins, origin, routePolyline = '' }: MapContent): MapBounds {
  if (pins.length === 0) return ROME_BOUNDS;
  const routePositions = toGeoJSON(routePolyline).coordinates.map(([lon = 0, lat = 0]) => ({
    lat,
    lon,
  }));
  const positions: Coordinates[] = [...pins, ...routePositions];
  if (origin && pins.some((pin) => computeDistanceM(origin, pin) <= MAX_ORIGIN_DISTANCE_M)) {
    positions.push(origin);
  }
  const [west, east] = computeRange(positions.map(({ lon }) => lon));
  const [south, north] = computeRange(positions.map(({ lat }) => lat));
  return [west, south, east, north];
}

/** Returns the id of the pin nearest to `position` among the `features` under a tap. */
export function findTappedPinId(
  pins: MapPin[],
  features: Feature[],
  position: Coordinates,
): string | null {
  const [nearestPin] = pins
    .filter(({ id }) => features.some(({ properties }) => properties?.pinId === id))
    .sort(
      (first, second) => computeDistanceM(position, first) - computeDistanceM(position, second),
    );
  return nearestPin?.id ?? null;
}
