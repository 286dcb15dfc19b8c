import { useMemo } from 'react';
import { useCatalogue } from '../../content/use-content';
import { useLanguage, useLocale } from '../../i18n/language-context';
import type { TextContext } from './calendar-text';

export function useTextContext(): TextContext {
  const language = useLanguage();
  const locale = useLocale();
  const { streams } = useCatalogue();
  return useMemo(() => ({ language, locale, streams }), [language, locale, streams]);
}
