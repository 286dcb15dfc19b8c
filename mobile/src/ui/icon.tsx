import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { useColours, type ColourName } from './theme';

interface IconProps {
  /** Import it from `lucide-react-native/icons/NAME`: the package root bundles every icon. */
  glyph: LucideIcon;
  colour?: ColourName;
  size?: number;
}

/** A decorative icon, hidden from screen readers. */
export function Icon({ glyph: Glyph, colour = 'text', size = 22 }: IconProps) {
  return <Glyph aria-hidden color={useColours()[colour]} size={size} style={styles.icon} />;
}

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
