import { LANGUAGES, type Language } from '@dove-va/contract/src/language';

interface DeviceLocale {
  languageCode: string | null;
  languageTag: string;
}

export interface ResolvedLanguage {
  language: Language;
  /** BCP 47 tag for weekday names, dates and numbers. */
  locale: string;
}

const DEFAULT_LOCALES: Record<Language, string> = { it: 'it-IT', en: 'en-GB' };

/**
 * With no `preferredLanguage`, text uses the device's first supported language, or English, and
 * formats use the device's locale. With one, formats follow that language.
 */
export function resolveLanguage(
  preferredLanguage: Language | null,
  deviceLocales: readonly DeviceLocale[],
): ResolvedLanguage {
  const deviceLanguages = deviceLocales.flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  const language = preferredLanguage ?? deviceLanguages[0] ?? 'en';
  const deviceLocale = preferredLanguage
    ? deviceLocales.find(({ languageCode }) => languageCode === preferredLanguage)
    : deviceLocales[0];
  return { language, locale: deviceLocale?.languageTag ?? DEFAULT_LOCALES[language] };
}
