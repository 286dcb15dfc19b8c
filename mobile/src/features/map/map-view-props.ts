import type { Coordinates } from '@dove-va/contract/src/coordinates';
import type { Feature, FeatureCollection } from 'geojson';
import type { Ref } from 'react';
import type { MapStyle } from './basemap-service';
import type { MapBounds } from './map-content';
import type { OverlayLayer } from './overlay-layers';

export interface MapViewport {
  bounds: MapBounds;
  padding: { top: number; right: number; bottom: number; left: number };
}

export interface MapCamera {
  fitViewport(viewport: MapViewport): void;
  changeZoom(delta: number): void;
}

export type MapFailure = 'tiles' | 'webgl';

/**
 * The props of `MapView` on every platform. `MapView` is a lazy chunk that imports only types from
 * the app: Metro would move a module shared with another lazy chunk into the first page's script.
 */
export interface MapViewProps {
  ref: Ref<MapCamera>;
  /** Spoken by screen readers. */
  label: string;
  /** A change of `label`, `mapStyle` or `layers` needs a new `key`. */
  mapStyle: MapStyle;
  layers: OverlayLayer[];
  sourceId: string;
  features: FeatureCollection;
  initialViewport: MapViewport;
  /** When false, drags and the mouse wheel scroll the page instead of the map. */
  isInteractive: boolean;
  /** Receives the overlay's features within a 44-point square around a tap. */
  onTap: (features: Feature[], position: Coordinates) => void;
  onLoad: () => void;
  onFailure: (failure: MapFailure) => void;
}
