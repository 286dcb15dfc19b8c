import { EARTH_RADIUS_M, RADIANS_PER_DEGREE } from '@dove-va/contract/src/haversine';
import { getQueryArea } from '@dove-va/contract/src/query-cell';
import { TERMINI } from './test-city';

/** Returns the position `distanceM` metres north of Termini. */
export function getPositionAt(distanceM) {
  return { ...TERMINI, lat: TERMINI.lat + distanceM / EARTH_RADIUS_M / RADIANS_PER_DEGREE };
}

export function createPharmacy(distanceM, fields = {}) {
  return {
    id: `node/${distanceM}`,
    kind: 'pharmacy',
    name: `Farmacia ${distanceM}`,
    address: null,
    streams: ['medicines'],
    openingHours: null,
    ...getPositionAt(distanceM),
    ...fields,
  };
}

export function createCentre(fields = {}) {
  return {
    id: 'test',
    name: 'Centro di Prova',
    address: 'Via di Prova 1',
    districtId: 1,
    ...getPositionAt(3_000),
    openingHours: 'Mo-Sa 07:30-18:30; Su 07:00-13:00',
    status: 'operating',
    streams: ['bulky', 'batteries'],
    closures: [],
    sources: ['openstreetmap'],
    ...fields,
  };
}

export function createPointArea(fields = {}) {
  return {
    ...getQueryArea(TERMINI, 10_000),
    stream: 'medicines',
    fetchedAt: '2027-01-05T09:00:00.000Z',
    contentVersion: '1',
    points: [createPharmacy(500)],
    ...fields,
  };
}
