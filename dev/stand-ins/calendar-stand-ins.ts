import type { DistrictBoundaries } from '@dove-va/contract/src/boundaries';
import type { ReminderService } from '@dove-va/mobile/src/features/calendar/reminders/reminder-service-type';
import { rejectRequest, type StandIns } from './stand-in-modes';

/** Rectangles around the sample addresses of the geocoder stand-in. */
const SAMPLE_BOUNDS = [
  { districtId: 1, south: 41.87, west: 12.45, north: 41.92, east: 12.52 },
  { districtId: 5, south: 41.87, west: 12.52, north: 41.92, east: 12.62 },
  { districtId: 7, south: 41.82, west: 12.5, north: 41.87, east: 12.62 },
  { districtId: 10, south: 41.68, west: 12.22, north: 41.8, east: 12.42 },
];

const SAMPLE_BOUNDARIES: DistrictBoundaries = {
  type: 'FeatureCollection',
  features: SAMPLE_BOUNDS.map(({ districtId, south, west, north, east }) => ({
    type: 'Feature',
    properties: { districtId },
    geometry: {
      type: 'MultiPolygon',
      coordinates: [
        [
          [
            [west, south],
            [east, south],
            [east, north],
            [west, north],
            [west, south],
          ],
        ],
      ],
    },
  })),
};

function createReminderStandIn(isPermitted: boolean): ReminderService {
  return {
    hasPermission: async () => isPermitted,
    requestPermission: async () => isPermitted,
    replaceReminders: async () => undefined,
    openSettings: async () => undefined,
  };
}

export const calendarStandIns: StandIns<'boundaries' | 'calendarFile' | 'reminders'> = {
  boundaries: {
    fixed: { fetchBoundaries: async () => SAMPLE_BOUNDARIES },
    failing: { fetchBoundaries: rejectRequest },
  },
  calendarFile: {
    fixed: { exportFile: async (text) => console.log(text) },
    failing: { exportFile: rejectRequest },
  },
  reminders: { fixed: createReminderStandIn(true), failing: createReminderStandIn(false) },
};
