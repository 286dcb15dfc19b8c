import { Stack } from 'expo-router';
import { Platform } from 'react-native';
import { fonts, useColours } from '../ui/theme';

/** Routes that draw no native header: the tab navigator and the first screen of each tab. */
const HEADERLESS_ROUTE_NAMES = ['(tabs)', 'index'];

export function StackLayout() {
  const colours = useColours();
  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: Platform.OS !== 'web' && !HEADERLESS_ROUTE_NAMES.includes(route.name),
        headerBackButtonDisplayMode: 'minimal',
        headerShadowVisible: false,
        headerStyle: { backgroundColor: colours.background },
        headerTintColor: colours.text,
        headerTitleStyle: { fontFamily: fonts.bold },
        title: '',
      })}
    />
  );
}
