import {
  Camera,
  GeoJSONSource,
  Layer,
  LogManager,
  Map as MapLibreMap,
  type CameraRef,
  type MapProps,
  type MapRef,
} from '@maplibre/maplibre-react-native';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { MapViewProps } from './map-view-props';

const TILE_FAILURE_MESSAGE = 'Failed to load tile';

export function MapView({ ref, isInteractive, onTap, onFailure, ...props }: MapViewProps) {
  const mapRef = useRef<MapRef>(null);
  const cameraRef = useRef<CameraRef>(null);
  const [viewport, setViewport] = useState(props.initialViewport);
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);

  // The camera rejects commands until the native map exists.
  useEffect(() => {
    if (!isStyleLoaded) return;
    cameraRef.current?.fitBounds(viewport.bounds, { padding: viewport.padding, duration: 0 });
  }, [isStyleLoaded, viewport]);

  useImperativeHandle(ref, () => ({
    fitViewport: setViewport,
    changeZoom: (delta) =>
      void mapRef.current?.getZoom().then((zoom) => cameraRef.current?.zoomTo(zoom + delta)),
  }));

  // MapLibre Native has an event for a failed style, but only logs a failed tile. It keeps one log
  // handler, so the map that rendered last takes it.
  const reportTileFailure = useEffectEvent(() => onFailure('tiles'));
  useEffect(() => {
    LogManager.onLog(({ message }) => {
      const isTileFailure = message.includes(TILE_FAILURE_MESSAGE);
      if (isTileFailure) reportTileFailure();
      return isTileFailure;
    });
  });

  return (
    <MapLibreMap
      ref={mapRef}
      // The props reach the native view unchanged, and it does not know `aria-label`.
      accessibilityLabel={props.label}
      mapStyle={props.mapStyle as MapProps['mapStyle']}
      style={StyleSheet.absoluteFill}
      // Android's default surface view ignores rounded corners and lags behind a scrolling parent.
      androidView="texture"
      attribution={false}
      logo={false}
      dragPan={isInteractive}
      touchZoom={isInteractive}
      doubleTapZoom={isInteractive}
      doubleTapHoldZoom={isInteractive}
      touchRotate={false}
      touchPitch={false}
      onPress={({
        nativeEvent: {
          lngLat: [lon, lat],
        },
      }) => onTap([], { lat, lon })}
      onDidFinishLoadingStyle={() => setIsStyleLoaded(true)}
      onDidFinishLoadingMap={props.onLoad}
      onDidFailLoadingMap={() => onFailure('tiles')}
    >
      <Camera ref={cameraRef} initialViewState={props.initialViewport} />
      <GeoJSONSource
        id={props.sourceId}
        data={props.features}
        onPress={(event) => {
          event.stopPropagation();
          const [lon, lat] = event.nativeEvent.lngLat;
          onTap(event.nativeEvent.features, { lat, lon });
        }}
      >
        {props.layers.map((layer) => (
          <Layer key={layer.id} {...layer} />
        ))}
      </GeoJSONSource>
    </MapLibreMap>
  );
}
