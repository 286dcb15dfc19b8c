import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useMessages } from '../../../i18n/language-context';
import { ConfirmDialog } from '../../../ui/confirm-dialog';
import { editorMessages } from './editor-messages';

/** While `hasChanges`, asks before the screen is removed or the browser tab is closed. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }) {
  const { dialogs } = useMessages(editorMessages);
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (Platform.OS !== 'web' || !hasChanges) return;
    const requestConfirmation = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', requestConfirmation);
    return () => window.removeEventListener('beforeunload', requestConfirmation);
  }, [hasChanges]);

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      {...dialogs.discard}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
