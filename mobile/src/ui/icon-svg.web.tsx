import { ICON_SVG_ATTRIBUTES, type IconSvgProps } from './icon-svg-props';

/** Browsers draw SVG themselves, so the web bundle needs no react-native-svg. */
export function IconSvg({ pathData, size, ...paint }: IconSvgProps) {
  return (
    <svg {...ICON_SVG_ATTRIBUTES} {...paint} width={size} height={size}>
      <path d={pathData} />
    </svg>
  );
}
