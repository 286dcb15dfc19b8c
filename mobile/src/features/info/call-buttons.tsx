import Phone from '@lucide/icons/icons/phone';
import { StyleSheet, View } from 'react-native';
import { defineMessages } from '../../i18n/define-messages';
import { useMessages } from '../../i18n/language-context';
import { useServices } from '../../services/services-context';
import { Button } from '../../ui/button';
import { spacing } from '../../ui/theme';
import { splitAtPhoneNumbers } from './phone-numbers';

const callMessages = defineMessages({
  en: { call: (phoneNumber: string) => `Call ${phoneNumber}` },
  it: { call: (phoneNumber) => `Chiama ${phoneNumber}` },
});

/** One full-size button for each distinct phone number in `text`. */
export function CallButtons({ text }: { text: string }) {
  const { links } = useServices();
  const messages = useMessages(callMessages);
  const numberByUrl = new Map<string, string>();
  for (const segment of splitAtPhoneNumbers(text)) {
    if (segment.phoneUrl) numberByUrl.set(segment.phoneUrl, segment.text);
  }
  if (numberByUrl.size === 0) return null;
  return (
    <View style={styles.buttons}>
      {[...numberByUrl].map(([phoneUrl, phoneNumber], index) => (
        <Button
          key={phoneUrl}
          variant={index === 0 ? 'primary' : 'secondary'}
          icon={Phone}
          label={messages.call(phoneNumber)}
          onPress={() => void links.openUrl(phoneUrl)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { gap: spacing.md } });
