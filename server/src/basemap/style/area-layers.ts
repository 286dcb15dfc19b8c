import type { FilterSpecification, LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { interpolateByZoom, matchClass, matchGeometry, selectSourceLayer } from './expressions';
import type { Palette } from './palette';

function createFillLayer(
  id: string,
  sourceLayer: string,
  filter: FilterSpecification,
  colour: string,
): LayerSpecification {
  const paint = { 'fill-color': colour };
  return { id, type: 'fill', ...selectSourceLayer(sourceLayer), filter, paint };
}

export function createAreaLayers(palette: Palette): LayerSpecification[] {
  const isInstitution = matchClass('hospital', 'school', 'university', 'railway', 'industrial');
  const isAboveGround: FilterSpecification = ['!=', ['get', 'brunnel'], 'tunnel'];
  const isSquare: FilterSpecification = ['all', matchGeometry('Polygon'), matchClass('path')];
  return [
    { id: 'land', type: 'background', paint: { 'background-color': palette.land } },
    createFillLayer('institution', 'landuse', isInstitution, palette.institution),
    createFillLayer('airfield', 'aeroway', matchGeometry('Polygon'), palette.institution),
    createFillLayer('grounds', 'landuse', matchClass('cemetery', 'pitch', 'stadium'), palette.park),
    createFillLayer('park', 'landcover', matchClass('grass'), palette.park),
    createFillLayer('wood', 'landcover', matchClass('wood'), palette.wood),
    createFillLayer('water', 'water', isAboveGround, palette.water),
    {
      id: 'waterway',
      type: 'line',
      ...selectSourceLayer('waterway'),
      filter: isAboveGround,
      paint: {
        'line-color': palette.water,
        'line-width': ['case', matchClass('river'), 2, 0.8],
      },
    },
    createFillLayer('square', 'transportation', isSquare, palette.pedestrian),
    {
      id: 'building',
      type: 'fill',
      ...selectSourceLayer('building'),
      minzoom: 14,
      paint: {
        'fill-color': palette.building,
        'fill-outline-color': palette.buildingOutline,
        'fill-opacity': interpolateByZoom({ 14: 0.4, 16: 1 }),
      },
    },
  ];
}
