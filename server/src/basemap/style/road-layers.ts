import type {
  ExpressionSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import {
  interpolateByZoom,
  matchClass,
  matchGeometry,
  matchProperty,
  selectSourceLayer,
  type ZoomStops,
} from './expressions';
import type { Palette } from './palette';

interface LineClass {
  id: string;
  filter: ExpressionSpecification;
  minzoom: number;
  widths: ZoomStops;
  colour: keyof Palette;
  casingColour?: keyof Palette;
  dashes?: number[];
}

/** In drawing order: a later class covers an earlier one. */
const LINE_CLASSES: LineClass[] = [
  {
    id: 'path',
    filter: matchProperty('subclass', ['footway', 'path', 'steps', 'cycleway']),
    minzoom: 15,
    widths: { 15: 0.7, 19: 2 },
    colour: 'path',
    dashes: [2, 2],
  },
  {
    id: 'rail',
    filter: matchClass('rail'),
    minzoom: 11,
    widths: { 11: 0.5, 19: 2 },
    colour: 'rail',
  },
  {
    id: 'road-service',
    filter: ['any', matchClass('service', 'track'), matchProperty('subclass', ['pedestrian'])],
    minzoom: 14,
    widths: { 14: 1, 19: 14 },
    colour: 'pedestrian',
    casingColour: 'minorRoadCasing',
  },
  {
    id: 'road-minor',
    filter: matchClass('minor'),
    minzoom: 12,
    widths: { 12: 0.6, 14: 2.5, 19: 26 },
    colour: 'minorRoad',
    casingColour: 'minorRoadCasing',
  },
  {
    id: 'road-secondary',
    filter: matchClass('secondary', 'tertiary'),
    minzoom: 9,
    widths: { 9: 0.6, 14: 4.5, 19: 32 },
    colour: 'minorRoad',
    casingColour: 'minorRoadCasing',
  },
  {
    id: 'road-primary',
    filter: matchClass('primary'),
    minzoom: 7,
    widths: { 7: 0.6, 14: 5.5, 19: 36 },
    colour: 'majorRoad',
    casingColour: 'majorRoadCasing',
  },
  {
    id: 'road-motorway',
    filter: matchClass('motorway', 'trunk'),
    minzoom: 5,
    widths: { 5: 0.8, 14: 5.5, 19: 36 },
    colour: 'motorway',
    casingColour: 'motorwayCasing',
  },
];

function createLineLayer(
  { id, filter, minzoom }: LineClass,
  paint: LineLayerSpecification['paint'],
): LineLayerSpecification {
  return {
    id,
    type: 'line',
    ...selectSourceLayer('transportation'),
    minzoom,
    filter: ['all', matchGeometry('LineString'), filter],
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-opacity': ['case', matchProperty('brunnel', ['tunnel']), 0.35, 1], ...paint },
  };
}

function createCasingLayer(line: LineClass, colour: string): LineLayerSpecification {
  return createLineLayer(
    { ...line, id: `${line.id}-casing`, minzoom: line.minzoom + 2 },
    {
      'line-color': colour,
      'line-gap-width': interpolateByZoom(line.widths),
      'line-width': interpolateByZoom({ 10: 0.5, 17: 1 }),
    },
  );
}

/** All casings are drawn first, so that roads join at their junctions. */
export function createRoadLayers(palette: Palette): LineLayerSpecification[] {
  const casings = LINE_CLASSES.flatMap((line) =>
    line.casingColour ? [createCasingLayer(line, palette[line.casingColour])] : [],
  );
  const lines = LINE_CLASSES.map((line) =>
    createLineLayer(line, {
      'line-color': palette[line.colour],
      'line-width': interpolateByZoom(line.widths),
      ...(line.dashes && { 'line-dasharray': line.dashes }),
    }),
  );
  return [...casings, ...lines];
}
