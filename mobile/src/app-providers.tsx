import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { LanguageProvider } from './i18n/language-context';
import type { Runtime } from './runtime';
import { RuntimeContext } from './runtime-context';
import { IsDarkContext } from './ui/theme';

export function AppProviders({ runtime, children }: { runtime: Runtime; children: ReactNode }) {
  return (
    <RuntimeContext value={runtime}>
      <IsDarkContext value={useColorScheme() === 'dark'}>
        <LanguageProvider>{children}</LanguageProvider>
      </IsDarkContext>
    </RuntimeContext>
  );
}
