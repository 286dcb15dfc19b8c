import {
  createCalendarServices,
  type CalendarServices,
} from '../features/calendar/calendar-services';
import { createFinderServices, type FinderServices } from '../features/centres/finder-services';
import { createContentService, type ContentService } from './content-service';
import { createGeocoderService, type GeocoderService } from './geocoder-service';
import { createHttpClient } from './http-client';
import { createLinkService } from './link-service';
import type { LinkService } from './link-service-type';
import { deviceLocationService } from './location-service';
import type { LocationService } from './location-service-type';
import { createNetworkService } from './network-service';
import type { NetworkService } from './network-service-type';

/** Everything outside the app that its screens use. */
export interface Services extends FinderServices, CalendarServices {
  getNow: () => Date;
  content: ContentService;
  geocoder: GeocoderService;
  links: LinkService;
  location: LocationService;
  network: NetworkService;
}

export async function createServices(apiUrl: string): Promise<Services> {
  const http = createHttpClient(apiUrl);
  return {
    getNow: () => new Date(),
    content: createContentService(http),
    geocoder: createGeocoderService(http),
    links: createLinkService(apiUrl),
    location: deviceLocationService,
    network: await createNetworkService(),
    ...createFinderServices(http, apiUrl),
    ...createCalendarServices(http),
  };
}
