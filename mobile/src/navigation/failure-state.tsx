import TriangleAlert from '@lucide/icons/icons/triangle-exclamation-point';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { commonMessages } from '../i18n/common-messages';
import { useMessages } from '../i18n/language-context';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { spacing, useColours } from '../ui/theme';

export function FailureState({ retry }: { retry: () => Promise<void> }) {
  const messages = useMessages(commonMessages);
  return (
    <SafeAreaView style={[styles.container, { backgroundColor: useColours().background }]}>
      <EmptyState
        icon={TriangleAlert}
        title={messages.screenFailed}
        description={messages.screenFailedHint}
      >
        <Button label={messages.retry} onPress={() => void retry()} />
      </EmptyState>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1, padding: spacing.lg } });
