import { PublicSans_400Regular } from '@expo-google-fonts/public-sans/400Regular';
import { PublicSans_700Bold } from '@expo-google-fonts/public-sans/700Bold';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { AppProviders } from './app-providers';
import { startRuntime, type AppDependencies, type Runtime } from './runtime';

const routeContext = require.context('./app');

export function Root({ storage, loadServices }: AppDependencies) {
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  const [areFontsLoaded, fontError] = useFonts({ PublicSans_400Regular, PublicSans_700Bold });
  // A browser swaps the font in when it arrives; native text keeps the font that it started with.
  const canDrawText = areFontsLoaded || fontError !== null || Platform.OS === 'web';
  const isReady = runtime !== null && canDrawText;

  useEffect(() => {
    void startRuntime({ storage, loadServices }).then(setRuntime);
  }, [storage, loadServices]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders runtime={runtime}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
