import { router } from 'expo-router';
import SearchX from '@lucide/icons/icons/search-x';
import { APP_NAME, commonMessages } from '../i18n/common-messages';
import { useMessages } from '../i18n/language-context';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Screen } from './screen';

export function NotFoundScreen({ title, description }: { title?: string; description?: string }) {
  const messages = useMessages(commonMessages);
  return (
    <Screen title={APP_NAME}>
      <EmptyState
        icon={SearchX}
        title={title ?? messages.pageNotFound}
        description={description ?? messages.pageNotFoundHint}
      >
        <Button role="link" label={messages.goToSearch} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
