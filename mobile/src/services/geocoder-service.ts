import {
  DEFAULT_GEOCODE_LIMIT,
  geocodeResponseSchema,
  type GeocodeResult,
} from '@dove-va/contract/src/geocode';
import type { HttpClient } from './http-client';

export interface GeocoderService {
  geocodeAddress(text: string, signal?: AbortSignal): Promise<GeocodeResult[]>;
}

export function createGeocoderService(http: HttpClient): GeocoderService {
  return {
    geocodeAddress: (text, signal) =>
      http.requestJson({
        path: '/geocode',
        query: { q: text, limit: DEFAULT_GEOCODE_LIMIT },
        schema: geocodeResponseSchema,
        signal,
      }),
  };
}
