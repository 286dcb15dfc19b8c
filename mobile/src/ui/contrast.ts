const WHITE = '#FFFFFF';
const NEAR_BLACK = '#171412';

function readLinearChannel(colourHex: string, offset: number): number {
  const channel = parseInt(colourHex.slice(offset, offset + 2), 16) / 255;
  return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
}

function computeLuminance(colourHex: string): number {
  return (
    0.2126 * readLinearChannel(colourHex, 1) +
    0.7152 * readLinearChannel(colourHex, 3) +
    0.0722 * readLinearChannel(colourHex, 5)
  );
}

/** Returns the WCAG contrast ratio of two `#RRGGBB` colours. */
export function computeContrastRatio(firstHex: string, secondHex: string): number {
  const luminances = [computeLuminance(firstHex), computeLuminance(secondHex)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Returns a text colour that meets WCAG AA on `backgroundHex`. */
export function getReadableTextColour(backgroundHex: string): string {
  return computeContrastRatio(backgroundHex, WHITE) >= 4.5 ? WHITE : NEAR_BLACK;
}
