import '@expo/metro-runtime';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { getApiUrl } from './src/platform/api-url';
import { registerServiceWorker } from './src/platform/service-worker';
import { Root } from './src/root';

async function loadServices() {
  const { createServices } = await import('./src/deferred/deferred-features');
  return createServices(getApiUrl());
}

function App() {
  return <Root storage={AsyncStorage} loadServices={loadServices} />;
}

void SplashScreen.preventAutoHideAsync();
registerServiceWorker();
registerRootComponent(App);
