import type { LucideIconData } from '@lucide/icons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Heading, Text } from './text';
import { radii, spacing, useColours } from './theme';

interface EmptyStateProps {
  icon: LucideIconData;
  title: string;
  description?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, description, children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <View style={[styles.icon, { backgroundColor: useColours().surfaceMuted }]}>
        <Icon glyph={icon} colour="textMuted" size={28} />
      </View>
      <Heading style={styles.centred}>{title}</Heading>
      {description !== undefined && (
        <Text colour="textMuted" style={styles.centred}>
          {description}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, paddingVertical: spacing.lg },
  icon: { alignSelf: 'center', padding: spacing.md, borderRadius: radii.pill },
  centred: { textAlign: 'center' },
});
