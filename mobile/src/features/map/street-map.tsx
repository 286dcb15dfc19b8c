import { useQuery } from '@tanstack/react-query';
import { isRunningInExpoGo } from 'expo';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguage, useMessages } from '../../i18n/language-context';
import { Spinner } from '../../ui/spinner';
import { useColours, useIsDark } from '../../ui/theme';
import { MapCanvas, type StreetMapProps } from './map-canvas';
import { mapMessages } from './map-messages';
import { MapNotice } from './map-notice';

/** Fills its parent with the map. The map library loads when the first one mounts. */
export function StreetMap(props: StreetMapProps) {
  const colours = useColours();
  const isDark = useIsDark();
  const language = useLanguage();
  const messages = useMessages(mapMessages);
  const [retryCount, setRetryCount] = useState(0);
  // Expo Go lacks MapLibre's native modules, and importing the library there is a fatal error.
  const isExpoGo = isRunningInExpoGo();
  const {
    data: MapView,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['map-view'],
    queryFn: async () => (await import('./map-view')).MapView,
    enabled: !isExpoGo,
    staleTime: Infinity,
    gcTime: Infinity,
  });

  function renderContent() {
    if (isExpoGo || isError) {
      return <MapNotice failure={isExpoGo ? 'expo-go' : 'tiles'} onRetry={() => void refetch()} />;
    }
    if (!MapView) return <Spinner label={messages.loading} />;
    return (
      <MapCanvas
        key={[isDark, language, retryCount].join()}
        {...props}
        MapView={MapView}
        onRetry={() => setRetryCount(retryCount + 1)}
      />
    );
  }

  return (
    <View style={[styles.map, { backgroundColor: colours.surfaceMuted }]}>{renderContent()}</View>
  );
}

const styles = StyleSheet.create({ map: { flexGrow: 1, flexShrink: 1, overflow: 'hidden' } });
