import type { SymbolLayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { interpolateByZoom, matchClass, matchProperty, selectSourceLayer } from './expressions';
import type { Palette } from './palette';

export const FONT_NAME = 'Noto Sans Regular';

type LabelClass = Omit<SymbolLayerSpecification, 'type' | 'paint'> & { colour: keyof Palette };

/** In ascending priority: where labels collide, the later class stays. */
const LABEL_CLASSES: LabelClass[] = [
  {
    id: 'label-river',
    ...selectSourceLayer('waterway'),
    filter: matchClass('river'),
    minzoom: 12,
    layout: { 'symbol-placement': 'line', 'text-size': 12, 'text-letter-spacing': 0.15 },
    colour: 'waterLabel',
  },
  {
    id: 'label-park',
    ...selectSourceLayer('poi'),
    filter: matchProperty('subclass', ['park']),
    minzoom: 15,
    layout: { 'text-size': 11, 'text-max-width': 8, 'text-padding': 16 },
    colour: 'parkLabel',
  },
  {
    id: 'label-landmark',
    ...selectSourceLayer('poi'),
    filter: matchProperty('subclass', ['attraction', 'castle', 'hospital', 'stadium']),
    minzoom: 14,
    layout: {
      'text-size': 11,
      'text-max-width': 8,
      'text-padding': 24,
      'symbol-sort-key': ['to-number', ['get', 'rank']],
    },
    colour: 'placeLabel',
  },
  {
    id: 'label-minor-street',
    ...selectSourceLayer('transportation_name'),
    filter: ['any', matchClass('minor', 'service'), matchProperty('subclass', ['pedestrian'])],
    minzoom: 14.5,
    layout: { 'symbol-placement': 'line', 'text-size': interpolateByZoom({ 14: 10.5, 19: 14 }) },
    colour: 'streetLabel',
  },
  {
    id: 'label-major-street',
    ...selectSourceLayer('transportation_name'),
    filter: matchClass('motorway', 'trunk', 'primary', 'secondary', 'tertiary'),
    minzoom: 12,
    layout: { 'symbol-placement': 'line', 'text-size': interpolateByZoom({ 12: 10.5, 19: 15 }) },
    colour: 'streetLabel',
  },
  {
    id: 'label-station',
    ...selectSourceLayer('poi'),
    filter: ['all', matchClass('railway'), matchProperty('subclass', ['station', 'subway'])],
    minzoom: 14,
    layout: { 'text-size': 11.5, 'text-max-width': 8, 'text-padding': 12 },
    colour: 'stationLabel',
  },
  {
    id: 'label-neighbourhood',
    ...selectSourceLayer('place'),
    filter: matchClass('suburb', 'quarter', 'neighbourhood', 'village', 'hamlet'),
    minzoom: 11,
    maxzoom: 16,
    layout: {
      'text-size': interpolateByZoom({ 11: 10, 15: 12.5 }),
      'text-transform': 'uppercase',
      'text-letter-spacing': 0.1,
      'text-max-width': 8,
      'text-padding': 10,
    },
    colour: 'placeLabel',
  },
  {
    id: 'label-town',
    ...selectSourceLayer('place'),
    filter: matchClass('city', 'town'),
    maxzoom: 13,
    layout: {
      'text-size': ['case', matchClass('city'), 18, 13],
      'symbol-sort-key': ['case', matchClass('city'), 0, 1],
    },
    colour: 'cityLabel',
  },
];

export function createLabelLayers(palette: Palette): SymbolLayerSpecification[] {
  return LABEL_CLASSES.map(({ colour, layout, ...layer }) => ({
    ...layer,
    type: 'symbol',
    layout: {
      // Local names match the street signs, whatever the app's language.
      'text-field': ['coalesce', ['get', 'name'], ['get', 'name:latin']],
      'text-font': [FONT_NAME],
      ...layout,
    },
    paint: {
      'text-color': palette[colour],
      'text-halo-color': palette.labelHalo,
      'text-halo-width': 1.4,
    },
  }));
}
