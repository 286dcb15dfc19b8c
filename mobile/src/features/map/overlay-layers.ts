import type { LayerSpecification } from 'maplibre-gl';
import type { Colours } from '../../ui/theme';

export const OVERLAY_SOURCE_ID = 'overlay';

/** The blue that phone maps use for "you are here". */
const ORIGIN_COLOUR = '#1A73E8';

/**
 * Returns the layers that both map libraries draw above the basemap, from bottom to top. iOS converts
 * each expression to an NSExpression, so a `case` has one condition and a `-` has two operands.
 */
export function createOverlayLayers(colours: Colours) {
  const source = OVERLAY_SOURCE_ID;
  return [
    {
      id: 'overlay-route-casing',
      type: 'line',
      source,
      filter: ['==', ['get', 'role'], 'route'],
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: { 'line-color': colours.surface, 'line-width': 9 },
    },
    {
      id: 'overlay-route',
      type: 'line',
      source,
      filter: ['==', ['get', 'role'], 'route'],
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: { 'line-color': colours.accent, 'line-width': 5 },
    },
    {
      id: 'overlay-origin-halo',
      type: 'circle',
      source,
      filter: ['==', ['get', 'role'], 'origin'],
      paint: { 'circle-radius': 22, 'circle-color': ORIGIN_COLOUR, 'circle-opacity': 0.2 },
    },
    {
      id: 'overlay-origin',
      type: 'circle',
      source,
      filter: ['==', ['get', 'role'], 'origin'],
      paint: {
        'circle-radius': 7,
        'circle-color': ORIGIN_COLOUR,
        'circle-stroke-color': '#FFFFFF',
        'circle-stroke-width': 3,
      },
    },
    {
      id: 'overlay-pin',
      type: 'circle',
      source,
      filter: ['==', ['get', 'role'], 'pin'],
      layout: { 'circle-sort-key': ['-', 0, ['get', 'rank']] },
      paint: {
        'circle-radius': [
          'case',
          ['==', ['get', 'label'], ''],
          12,
          ['case', ['get', 'isSelected'], 18, 14],
        ],
        'circle-color': ['case', ['get', 'isSelected'], colours.accent, colours.text],
        'circle-stroke-color': colours.surface,
        'circle-stroke-width': 2,
      },
    },
    {
      id: 'overlay-pin-dot',
      type: 'circle',
      source,
      filter: ['==', ['get', 'label'], ''],
      paint: { 'circle-radius': 4, 'circle-color': colours.surface },
    },
    {
      id: 'overlay-pin-label',
      type: 'symbol',
      source,
      filter: ['==', ['get', 'role'], 'pin'],
      layout: {
        'symbol-sort-key': ['get', 'rank'],
        'text-field': ['get', 'label'],
        'text-font': ['Noto Sans Regular'],
        'text-size': 14,
        'text-padding': 5,
      },
      paint: {
        'text-color': colours.background,
        // The server has glyphs of one weight. A halo in the text's colour makes them bold.
        'text-halo-color': colours.background,
        'text-halo-width': 0.35,
      },
    },
  ] satisfies LayerSpecification[];
}

export type OverlayLayer = ReturnType<typeof createOverlayLayers>[number];
