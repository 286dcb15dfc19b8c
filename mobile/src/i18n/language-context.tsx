import type { Language } from '@dove-va/contract/src/language';
import { useLocales } from 'expo-localization';
import { createContext, use, useMemo, type ReactNode } from 'react';
import { preferencesStore } from '../features/preferences/preferences-store';
import { useStoredState } from '../storage/use-stored-state';
import { resolveLanguage } from './resolve-language';

const LanguageContext = createContext(resolveLanguage(null, []));

export function LanguageProvider({ children }: { children: ReactNode }) {
  const [{ language }] = useStoredState(preferencesStore);
  const deviceLocales = useLocales();
  const value = useMemo(() => resolveLanguage(language, deviceLocales), [language, deviceLocales]);
  return <LanguageContext value={value}>{children}</LanguageContext>;
}

export function useLanguage(): Language {
  return use(LanguageContext).language;
}

/** Returns the BCP 47 tag for weekday names, dates and numbers. */
export function useLocale(): string {
  return use(LanguageContext).locale;
}

export function useMessages<Messages>(messages: Record<Language, Messages>): Messages {
  return messages[useLanguage()];
}
