import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

export const SOURCE_ID = 'openmaptiles';

/** Values by integer zoom level. */
export type ZoomStops = Record<number, number>;

export function selectSourceLayer(name: string) {
  return { source: SOURCE_ID, 'source-layer': name };
}

export function matchProperty(property: string, values: string[]): ExpressionSpecification {
  return ['match', ['get', property], values, true, false];
}

export function matchClass(...classes: string[]): ExpressionSpecification {
  return matchProperty('class', classes);
}

export function matchGeometry(type: 'LineString' | 'Polygon'): ExpressionSpecification {
  return ['match', ['geometry-type'], [type, `Multi${type}`], true, false];
}

export function interpolateByZoom(stops: ZoomStops): ExpressionSpecification {
  const pairs = Object.entries(stops).flatMap(([zoom, value]) => [Number(zoom), value]);
  return ['interpolate', ['exponential', 1.4], ['zoom'], ...pairs];
}
