import type { LucideIconData } from '@lucide/icons';
import { memo } from 'react';
import { toPathData } from './icon-path';
import { IconSvg } from './icon-svg';
import { useColours, type ColourName } from './theme';

interface IconProps {
  /** Import it from `@lucide/icons/icons/NAME`. */
  glyph: LucideIconData;
  colour?: ColourName;
  /** Overrides `colour`, for an icon on a stream's colour. */
  colourHex?: string;
  size?: number;
  strokeWidth?: number;
  isFilled?: boolean;
}

/** A decorative icon, hidden from screen readers. */
export const Icon = memo(function Icon({
  glyph,
  colour = 'text',
  colourHex,
  size = 22,
  strokeWidth = 2,
  isFilled,
}: IconProps) {
  const colours = useColours();
  const stroke = colourHex ?? colours[colour];
  return (
    <IconSvg
      pathData={toPathData(glyph)}
      size={size}
      stroke={stroke}
      strokeWidth={strokeWidth}
      fill={isFilled ? stroke : 'none'}
    />
  );
});
