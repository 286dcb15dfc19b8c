import { StyleSheet, View } from 'react-native';
import { commonMessages } from '../../i18n/common-messages';
import { useMessages } from '../../i18n/language-context';
import { Banner } from '../../ui/banner';
import { TextButton } from '../../ui/text-button';
import { spacing } from '../../ui/theme';
import { mapMessages } from './map-messages';
import type { MapFailure } from './map-view-props';

interface MapNoticeProps {
  failure: MapFailure | 'expo-go';
  onRetry: () => void;
}

export function MapNotice({ failure, onRetry }: MapNoticeProps) {
  const messages = useMessages(mapMessages);
  const { retry } = useMessages(commonMessages);
  return (
    <View style={styles.notice}>
      <Banner tone="warning" message={messages.failure[failure]}>
        {failure === 'tiles' && <TextButton label={retry} onPress={onRetry} />}
      </Banner>
    </View>
  );
}

const styles = StyleSheet.create({ notice: { margin: spacing.sm } });
