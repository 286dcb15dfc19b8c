import { useHeaderHeight } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

/**
 * Shrinks a screen while the keyboard is open. Its own SafeAreaProvider measures the insets of the
 * screen's frame, which are zero on the sides that a header or the tab bar already covers.
 */
export function KeyboardSafeArea({
  isHidden,
  children,
}: {
  isHidden: boolean;
  children: ReactNode;
}) {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={useHeaderHeight()}
      style={isHidden ? styles.hidden : styles.visible}
    >
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ visible: { flex: 1 }, hidden: { display: 'none' } });
