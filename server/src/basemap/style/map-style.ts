import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { BASEMAP_BOUNDS, MAX_TILE_ZOOM } from '../coverage';
import { createAreaLayers } from './area-layers';
import { SOURCE_ID } from './expressions';
import { createLabelLayers } from './label-layers';
import { PALETTES, type Theme } from './palette';
import { createRoadLayers } from './road-layers';

const ATTRIBUTION =
  '<a href="https://openmaptiles.org/" target="_blank">© OpenMapTiles</a> ' +
  '<a href="https://www.openstreetmap.org/copyright" target="_blank">© OpenStreetMap contributors</a>';

/** MapLibre Native does not resolve relative URLs, so every URL starts with `serverOrigin`. */
export function createMapStyle(theme: Theme, serverOrigin: string): StyleSpecification {
  const palette = PALETTES[theme];
  const { west, south, east, north } = BASEMAP_BOUNDS;
  return {
    version: 8,
    name: `Dove va ${theme}`,
    glyphs: `${serverOrigin}/basemap/glyphs/{fontstack}/{range}.pbf`,
    sources: {
      [SOURCE_ID]: {
        type: 'vector',
        tiles: [`${serverOrigin}/basemap/tiles/{z}/{x}/{y}.pbf`],
        maxzoom: MAX_TILE_ZOOM,
        bounds: [west, south, east, north],
        attribution: ATTRIBUTION,
      },
    },
    layers: [
      ...createAreaLayers(palette),
      ...createRoadLayers(palette),
      ...createLabelLayers(palette),
    ],
  };
}
