import { router, Stack, useIsFocused } from 'expo-router';
import Settings from '@lucide/icons/icons/settings';
import type { ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { commonMessages } from '../i18n/common-messages';
import { useMessages } from '../i18n/language-context';
import { useRuntime } from '../runtime-context';
import { Banner } from '../ui/banner';
import { IconButton } from '../ui/button';
import { Heading } from '../ui/text';
import { MAX_CONTENT_WIDTH, spacing } from '../ui/theme';
import { KeyboardSafeArea } from './keyboard-safe-area';
import { useDocumentMetadata } from './use-document-metadata';
import { WebHeader } from './web-header';

const IS_WEB = Platform.OS === 'web';
const EDGES_BELOW_HEADER: Edge[] = ['left', 'right', 'bottom'];

interface ScreenProps {
  title: string;
  /** The web page's title, where it differs from `title`. */
  documentTitle?: string;
  /** The first screen of a tab has a large title and the Settings gear instead of a header bar. */
  isTabRoot?: boolean;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /** Set to false when `children` scroll by themselves, as a list or a map does. */
  isScrollable?: boolean;
  /** Lets the header span the window, for content that does. */
  isFullWidth?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  documentTitle = title,
  isTabRoot,
  actions,
  isScrollable = true,
  isFullWidth,
  children,
}: ScreenProps) {
  const messages = useMessages(commonMessages);
  const hasUnsavedState = useStore(
    useRuntime().stores.saveStatus,
    ({ unsavedKeys }) => unsavedKeys.length > 0,
  );
  // On the web an unfocused tab stays in the document, where the Tab key could reach it.
  const isHidden = !useIsFocused() && IS_WEB;
  useDocumentMetadata(documentTitle);

  const hasNativeHeader = !isTabRoot && !IS_WEB;
  const columnStyle = [screenStyles.column, isFullWidth && styles.fullWidth];
  return (
    <KeyboardSafeArea isHidden={isHidden}>
      <Stack.Screen
        options={{
          title,
          headerShown: hasNativeHeader,
          headerRight:
            hasNativeHeader && actions
              ? () => <View style={styles.row}>{actions}</View>
              : undefined,
        }}
      />
      <SafeAreaView
        role="main"
        edges={isTabRoot ? undefined : EDGES_BELOW_HEADER}
        style={screenStyles.fill}
      >
        {isTabRoot && (
          <View style={[columnStyle, styles.row, styles.tabHeader]}>
            <Heading level={1} variant="title" style={screenStyles.fill}>
              {title}
            </Heading>
            {actions}
            <IconButton
              label={messages.settings}
              icon={Settings}
              onPress={() => router.push('/settings')}
            />
          </View>
        )}
        {!isTabRoot && IS_WEB && <WebHeader title={title} actions={actions} style={columnStyle} />}
        {hasUnsavedState && (
          <View style={[columnStyle, styles.banner]}>
            <Banner tone="warning" message={messages.saveFailed} />
          </View>
        )}
        {isScrollable ? <ScrollColumn>{children}</ScrollColumn> : children}
      </SafeAreaView>
    </KeyboardSafeArea>
  );
}

/** A scrolling column of readable width, with the standard gap between sections. */
export function ScrollColumn({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      {...KEYBOARD_SCROLL_PROPS}
      contentContainerStyle={[screenStyles.column, styles.sections]}
    >
      {children}
    </ScrollView>
  );
}

export const KEYBOARD_SCROLL_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  // react-native-web dismisses on every scroll event, including those that typing causes.
  keyboardDismissMode: IS_WEB ? 'none' : 'on-drag',
} as const;

export const screenStyles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fullWidth: { maxWidth: '100%' },
  tabHeader: { paddingTop: spacing.md, paddingBottom: spacing.sm, paddingRight: spacing.sm },
  banner: { paddingVertical: spacing.sm },
  sections: { gap: spacing.xl, paddingTop: spacing.sm, paddingBottom: spacing.xxl },
});
