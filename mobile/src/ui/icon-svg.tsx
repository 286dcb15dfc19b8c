import { Path, Svg } from 'react-native-svg';
import { ICON_SVG_ATTRIBUTES, type IconSvgProps } from './icon-svg-props';

export function IconSvg({ pathData, size, ...paint }: IconSvgProps) {
  return (
    <Svg {...ICON_SVG_ATTRIBUTES} {...paint} width={size} height={size}>
      <Path d={pathData} />
    </Svg>
  );
}
