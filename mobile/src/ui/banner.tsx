import type { LucideIconData } from '@lucide/icons';
import Info from '@lucide/icons/icons/info';
import TriangleAlert from '@lucide/icons/icons/triangle-exclamation-point';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconLine } from './icon-line';
import { Text } from './text';
import { radii, spacing, useColours } from './theme';
import { useAnnouncement } from './use-announcement';

interface NoteProps {
  tone?: 'info' | 'warning';
  icon?: LucideIconData;
  children?: ReactNode;
}

/** A static caveat on a tinted surface. */
export function Note({ tone = 'info', icon, children }: NoteProps) {
  const colours = useColours();
  const isWarning = tone === 'warning';
  const backgroundColor = isWarning ? colours.warningSurface : colours.surfaceMuted;
  return (
    <View style={[styles.note, { backgroundColor }]}>
      <IconLine
        icon={icon ?? (isWarning ? TriangleAlert : Info)}
        colour={isWarning ? 'warning' : 'textMuted'}
      >
        {children}
      </IconLine>
    </View>
  );
}

/** A change of state, such as going offline. Screen readers announce `message`. */
export function Banner({ message, children, ...props }: NoteProps & { message: string }) {
  useAnnouncement(message);
  return (
    <Note {...props}>
      <Text role="alert" aria-live="polite" variant="captionStrong">
        {message}
      </Text>
      {children}
    </Note>
  );
}

const styles = StyleSheet.create({ note: { padding: spacing.md, borderRadius: radii.surface } });
