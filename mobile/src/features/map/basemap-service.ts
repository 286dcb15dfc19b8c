import type { StyleSpecification } from 'maplibre-gl';

/** A MapLibre style, or its URL. */
export type MapStyle = string | StyleSpecification;

export interface BasemapService {
  getStyle(theme: 'light' | 'dark'): MapStyle;
}

export function createBasemapService(apiUrl: string): BasemapService {
  return { getStyle: (theme) => `${apiUrl}/basemap/style/${theme}.json` };
}
