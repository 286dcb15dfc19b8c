import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconLine } from './icon-line';
import { Text } from './text';
import { radii, spacing, useColours } from './theme';
import { useAnnouncement } from './use-announcement';

interface NoteProps {
  tone?: 'info' | 'warning';
  icon?: LucideIcon;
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
