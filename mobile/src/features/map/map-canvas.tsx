import Minus from '@lucide/icons/icons/minus';
import Plus from '@lucide/icons/icons/plus';
import { useEffect, useRef, useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useMessages } from '../../i18n/language-context';
import { useServices } from '../../services/services-context';
import { IconButton } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { Spinner } from '../../ui/spinner';
import { spacing, useColours, useIsDark } from '../../ui/theme';
import { MapAttribution } from './map-attribution';
import {
  computeBounds,
  createOverlayFeatures,
  findTappedPinId,
  type MapContent,
} from './map-content';
import { mapMessages } from './map-messages';
import { MapNotice } from './map-notice';
import type { MapCamera, MapFailure, MapViewProps } from './map-view-props';
import { createOverlayLayers, OVERLAY_SOURCE_ID } from './overlay-layers';

const LOAD_TIMEOUT_MS = 20_000;

/** Keeps pins clear of the edges, the buttons and the attribution. */
const VIEWPORT_PADDING = { top: 28, right: 76, bottom: 44, left: 28 };

export interface StreetMapProps extends MapContent {
  isInteractive?: boolean;
  /** Receives null for a tap away from every pin. */
  onSelectPin?: (pinId: string | null) => void;
  /** An icon button above the zoom buttons. */
  action?: ReactNode;
  /** Drawn over the bottom of the map. */
  children?: ReactNode;
}

interface MapCanvasProps extends StreetMapProps {
  MapView: ComponentType<MapViewProps>;
  onRetry: () => void;
}

/** The platform's map with everything that is drawn over it. */
export function MapCanvas({
  MapView,
  isInteractive = true,
  onSelectPin,
  onRetry,
  action,
  children,
  ...content
}: MapCanvasProps) {
  const { basemap } = useServices();
  const colours = useColours();
  const isDark = useIsDark();
  const messages = useMessages(mapMessages);
  const cameraRef = useRef<MapCamera>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const [reportedFailure, setReportedFailure] = useState<MapFailure | null>(null);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const failure = reportedFailure ?? (hasTimedOut && !isLoaded ? 'tiles' : null);

  useEffect(() => {
    const timer = setTimeout(() => setHasTimedOut(true), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  // Depends on values, so that a render with the same content keeps the resident's pan and zoom.
  const bounds = computeBounds(content);
  const [west, south, east, north] = bounds;
  useEffect(() => {
    cameraRef.current?.fitViewport({
      bounds: [west, south, east, north],
      padding: VIEWPORT_PADDING,
    });
  }, [west, south, east, north, width, height]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // On the web an unfocused screen measures 0.
    if (layout.width > 0) setSize(layout);
  }

  const notice = failure && <MapNotice failure={failure} onRetry={onRetry} />;
  if (failure === 'webgl') return notice;
  return (
    <>
      {notice}
      <View onLayout={handleLayout} style={styles.canvas}>
        <MapView
          ref={cameraRef}
          label={messages.label}
          mapStyle={basemap.getStyle(isDark ? 'dark' : 'light')}
          layers={createOverlayLayers(colours)}
          sourceId={OVERLAY_SOURCE_ID}
          features={createOverlayFeatures(content)}
          initialViewport={{ bounds, padding: VIEWPORT_PADDING }}
          isInteractive={isInteractive}
          onTap={(features, position) =>
            onSelectPin?.(findTappedPinId(content.pins, features, position))
          }
          onLoad={() => setIsLoaded(true)}
          onFailure={setReportedFailure}
        />
        {!failure && !isLoaded && (
          <View style={styles.spinner}>
            <Spinner label={messages.loading} />
          </View>
        )}
        <View style={styles.buttons}>
          <ListCard>
            {action}
            {isInteractive && (
              <IconButton
                label={messages.zoomIn}
                icon={Plus}
                onPress={() => cameraRef.current?.changeZoom(1)}
              />
            )}
            {isInteractive && (
              <IconButton
                label={messages.zoomOut}
                icon={Minus}
                onPress={() => cameraRef.current?.changeZoom(-1)}
              />
            )}
          </ListCard>
        </View>
        <View style={styles.footer}>
          {children && <View style={styles.callout}>{children}</View>}
          <MapAttribution />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  canvas: { flexGrow: 1, minHeight: 160 },
  spinner: { position: 'absolute', inset: 0, justifyContent: 'center', pointerEvents: 'none' },
  buttons: { alignSelf: 'flex-end', margin: spacing.sm },
  footer: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  callout: { maxWidth: 420, margin: spacing.sm },
});
