import {
  Map as MapLibreMap,
  setWorkerUrl,
  type GeoJSONSource,
  type MapMouseEvent,
} from 'maplibre-gl';
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import type { MapFailure, MapViewProps } from './map-view-props';

const WORKER_URL = '/maplibre-gl-worker.mjs';
const TAP_RADIUS = 22;

/**
 * Uses none of maplibre-gl's controls, markers or pop-ups, and so none of its stylesheet, which
 * Metro would load with the first page.
 */
export function MapView({ ref, features, sourceId, isInteractive, ...props }: MapViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<MapLibreMap>(null);

  useImperativeHandle(ref, () => ({
    fitViewport: ({ bounds, padding }) =>
      mapRef.current?.resize().fitBounds(bounds, { padding, animate: false }),
    changeZoom: (delta) => mapRef.current?.zoomTo(mapRef.current.getZoom() + delta),
  }));

  const createMap = useEffectEvent((container: HTMLElement) => {
    setWorkerUrl(WORKER_URL);
    const map = new MapLibreMap({
      container,
      style: props.mapStyle,
      bounds: props.initialViewport.bounds,
      fitBoundsOptions: { padding: props.initialViewport.padding },
      locale: { 'Map.Title': props.label },
      attributionControl: false,
      boxZoom: false,
      dragRotate: false,
      touchPitch: false,
    });
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    // The map's frame would clip a focus ring outside the canvas.
    map.getCanvas().style.outlineOffset = '-2px';
    return map;
  });

  const addOverlay = useEffectEvent((map: MapLibreMap) => {
    map.addSource(sourceId, { type: 'geojson', data: features });
    for (const layer of props.layers) map.addLayer(layer);
  });

  const handleClick = useEffectEvent(({ target, point: { x, y }, lngLat }: MapMouseEvent) => {
    const tappedFeatures = target.queryRenderedFeatures([
      [x - TAP_RADIUS, y - TAP_RADIUS],
      [x + TAP_RADIUS, y + TAP_RADIUS],
    ]);
    const overlayFeatures = tappedFeatures.filter(({ source }) => source === sourceId);
    props.onTap(overlayFeatures, { lat: lngLat.lat, lon: lngLat.lng });
  });

  const reportLoad = useEffectEvent(() => props.onLoad());
  const reportFailure = useEffectEvent((failure: MapFailure) => props.onFailure(failure));

  useEffect(() => {
    if (!containerRef.current) return;
    let map: MapLibreMap;
    try {
      map = createMap(containerRef.current);
    } catch {
      reportFailure('webgl');
      return;
    }
    map.on('style.load', () => addOverlay(map));
    map.on('load', () => reportLoad());
    map.on('error', () => reportFailure('tiles'));
    map.on('click', (event) => handleClick(event));
    mapRef.current = map;
    return () => {
      mapRef.current = null;
      map.remove();
    };
  }, []);

  useEffect(() => {
    void mapRef.current?.getSource<GeoJSONSource>(sourceId)?.setData(features);
  }, [features, sourceId]);

  useEffect(() => {
    const map = mapRef.current;
    if (!map) return;
    for (const handler of [map.dragPan, map.scrollZoom, map.touchZoomRotate]) {
      if (isInteractive) handler.enable();
      else handler.disable();
    }
  }, [isInteractive]);

  const gestureStyle = isInteractive && { touchAction: 'none', cursor: 'grab' };
  return (
    <div
      ref={containerRef}
      style={{ position: 'absolute', inset: 0, overflow: 'hidden', ...gestureStyle }}
    />
  );
}
