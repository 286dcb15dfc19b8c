import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useMessages } from '../../../i18n/language-context';
import { ConfirmDialog } from '../../../ui/confirm-dialog';
import { editorMessages } from './editor-messages';

interface DiscardGuardProps {
  hasChanges: boolean;
  onDiscard: () => void;
}

/** While `hasChanges`, asks before the screen is removed. */
export function DiscardGuard({ hasChanges, onDiscard }: DiscardGuardProps) {
  const { dialogs } = useMessages(editorMessages);
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      {...dialogs.discard}
      onConfirm={() => {
        onDiscard();
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
