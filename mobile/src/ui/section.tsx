import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Heading } from './text';
import { spacing } from './theme';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View role="region" aria-label={title} style={styles.section}>
      <Heading>{title}</Heading>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.md } });
