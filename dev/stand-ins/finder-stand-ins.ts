import { bundledGuide } from '@dove-va/content/src/bundled-guide';
import { toCollectionPoint } from '@dove-va/content/src/centres/centre-point';
import { computeDistanceM } from '@dove-va/contract/src/haversine';
import type { CollectionPoint, PointsQuery } from '@dove-va/contract/src/points';
import type { RouteRequest, RouteResponse } from '@dove-va/contract/src/route';
import type { MapStyle } from '@dove-va/mobile/src/features/map/basemap-service';
import { encode } from '@mapbox/polyline';
import { rejectRequest, type StandIns } from './stand-in-modes';

const PHARMACY = { kind: 'pharmacy', address: null } as const;

const SAMPLE_POINTS: CollectionPoint[] = [
  {
    ...PHARMACY,
    id: 'node/1',
    name: 'Farmacia Diurna',
    lat: 41.9011,
    lon: 12.5,
    streams: ['medicines'],
    openingHours: 'Mo-Sa 08:30-13:00,16:00-19:30',
  },
  {
    ...PHARMACY,
    id: 'node/2',
    name: 'Farmacia Notturna',
    lat: 41.905,
    lon: 12.504,
    streams: ['medicines'],
    openingHours: '24/7',
  },
  {
    ...PHARMACY,
    id: 'way/3',
    name: null,
    lat: 41.893,
    lon: 12.51,
    streams: ['medicines'],
    openingHours: null,
  },
  {
    id: 'node/4',
    kind: 'container',
    name: null,
    address: null,
    lat: 41.8971,
    lon: 12.504,
    streams: ['batteries', 'oil', 'clothes'],
    openingHours: null,
  },
];

const SAMPLE_DURATIONS_S = { walk: 2_700, drive: 720 };
const SAMPLE_STEPS = {
  en: { start: 'Head for the collection point.', end: 'You have arrived.' },
  it: { start: 'Vai verso il punto di raccolta.', end: 'Sei a destinazione.' },
};

/** Pins and routes are drawn on an empty ground. */
const EMPTY_STYLE: MapStyle = { version: 8, sources: {}, layers: [] };

async function fetchPoints(query: PointsQuery): Promise<CollectionPoint[]> {
  return [...bundledGuide.centres.map(toCollectionPoint), ...SAMPLE_POINTS].filter(
    (point) =>
      point.streams.includes(query.stream) && computeDistanceM(query, point) <= query.radius,
  );
}

/** Returns a route with one right-angle turn and a fixed duration. */
async function fetchRoute({
  origin,
  destination,
  mode,
  language,
}: RouteRequest): Promise<RouteResponse> {
  const corner = { lat: origin.lat, lon: destination.lon };
  const distanceM = computeDistanceM(origin, corner) + computeDistanceM(corner, destination);
  return {
    mode,
    distanceM,
    durationS: SAMPLE_DURATIONS_S[mode],
    polyline: encode([origin, corner, destination].map(({ lat, lon }) => [lat, lon])),
    steps: [
      { text: SAMPLE_STEPS[language].start, distanceM },
      { text: SAMPLE_STEPS[language].end, distanceM: 0 },
    ],
  };
}

export const finderStandIns: StandIns<'basemap' | 'points' | 'routing'> = {
  basemap: { fixed: { getStyle: () => EMPTY_STYLE }, failing: { getStyle: () => 'data:,invalid' } },
  points: { fixed: { fetchPoints }, failing: { fetchPoints: rejectRequest } },
  routing: { fixed: { fetchRoute }, failing: { fetchRoute: rejectRequest } },
};
