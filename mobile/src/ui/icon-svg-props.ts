export interface IconSvgProps {
  /** SVG path data in a 24 by 24 box. */
  pathData: string;
  size: number;
  stroke: string;
  strokeWidth: number;
  fill: string;
}

export const ICON_SVG_ATTRIBUTES = {
  'aria-hidden': true,
  viewBox: '0 0 24 24',
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
  style: { flexShrink: 0 },
} as const;
