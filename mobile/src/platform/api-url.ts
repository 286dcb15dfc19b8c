import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { resolveApiUrl } from './resolve-api-url';

export function getApiUrl(): string {
  return resolveApiUrl({
    configuredUrl: Constants.expoConfig?.extra?.apiUrl as string | undefined,
    pageUrl: Platform.OS === 'web' ? window.location.href : undefined,
    isDevelopment: __DEV__,
    bundlerHost: Constants.expoConfig?.hostUri,
    developmentPort: process.env.EXPO_PUBLIC_API_PORT ?? '3000',
  });
}
