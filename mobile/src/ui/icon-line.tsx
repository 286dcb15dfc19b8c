import type { LucideIconData } from '@lucide/icons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { spacing, type ColourName } from './theme';

interface IconLineProps {
  icon: LucideIconData;
  colour?: ColourName;
  children: ReactNode;
}

/** An icon beside a block of text that wraps. */
export function IconLine({ icon, colour = 'textMuted', children }: IconLineProps) {
  return (
    <View style={styles.line}>
      <Icon glyph={icon} colour={colour} />
      <View style={styles.body}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.md },
  body: { flex: 1, gap: spacing.xs, justifyContent: 'center' },
});
