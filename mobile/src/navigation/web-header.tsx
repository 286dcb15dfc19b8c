import { useNavigation } from 'expo-router';
import ArrowLeft from '@lucide/icons/icons/arrow-left';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { commonMessages } from '../i18n/common-messages';
import { useMessages } from '../i18n/language-context';
import { IconButton } from '../ui/button';
import { Heading } from '../ui/text';
import { spacing } from '../ui/theme';

interface WebHeaderProps {
  title: string;
  actions: ReactNode;
  style: StyleProp<ViewStyle>;
}

/** Phones use the native header. The router's web header has a small, untranslated back button. */
export function WebHeader({ title, actions, style }: WebHeaderProps) {
  const messages = useMessages(commonMessages);
  const navigation = useNavigation();
  return (
    <View style={[style, styles.header]}>
      <IconButton label={messages.back} icon={ArrowLeft} onPress={() => navigation.goBack()} />
      <Heading level={1} style={styles.title}>
        {title}
      </Heading>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1, paddingHorizontal: spacing.xs },
});
