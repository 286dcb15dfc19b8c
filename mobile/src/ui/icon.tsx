import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useColours, type ColourName } from './theme';

interface IconProps {
  /** Import it from `lucide-react-native/icons/NAME`: the package root bundles every icon. */
  glyph: LucideIcon;
  colour?: ColourName;
  size?: number;
  isFilled?: boolean;
}

/** A decorative icon, hidden from screen readers. */
export const Icon = memo(function Icon({
  glyph: Glyph,
  colour = 'text',
  size = 22,
  isFilled,
}: IconProps) {
  const color = useColours()[colour];
  return (
    <Glyph
      aria-hidden
      color={color}
      fill={isFilled ? color : 'none'}
      size={size}
      style={styles.icon}
    />
  );
});

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
