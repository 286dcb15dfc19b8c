import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Deferred } from '../deferred/deferred';
import { useRuntime } from '../runtime-context';
import { useColours, useIsDark } from '../ui/theme';
import { StackLayout } from './stack-layout';

export function RootLayout() {
  const { isFirstLaunch, loadDeferredFeatures } = useRuntime();
  const { accent, background, border, surface, text } = useColours();
  const baseTheme = useIsDark() ? DarkTheme : DefaultTheme;
  const colors = { ...baseTheme.colors, primary: accent, card: surface, background, border, text };

  // A first launch has no calendar, reminder or downloaded content to restore.
  useEffect(() => {
    if (!isFirstLaunch) void loadDeferredFeatures();
  }, [isFirstLaunch, loadDeferredFeatures]);

  return (
    <ThemeProvider value={{ ...baseTheme, colors }}>
      <StatusBar style="auto" />
      <StackLayout />
      <Deferred name="ContentUpdater" />
      <Deferred name="ReminderSync" />
    </ThemeProvider>
  );
}
