import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { Platform } from 'react-native';
import { APP_NAME } from '../i18n/common-messages';
import { useLanguage } from '../i18n/language-context';

/** Keeps the web page's title and language in step with the focused screen. */
export function useDocumentMetadata(title: string): void {
  const language = useLanguage();
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'web') return;
      document.title = `${title} · ${APP_NAME}`;
      document.documentElement.lang = language;
    }, [title, language]),
  );
}
