import { createContext, use } from 'react';
import { Platform, useWindowDimensions } from 'react-native';

const lightColours = {
  background: '#F6F2EB',
  surface: '#FFFFFF',
  surfaceMuted: '#ECE6DB',
  border: '#DDD5C7',
  borderStrong: '#857A6E',
  text: '#211C19',
  textMuted: '#62584F',
  accent: '#8E1B2C',
  accentSurface: '#F6E3E2',
  onAccent: '#FFFFFF',
  positive: '#17643A',
  warning: '#734A00',
  warningSurface: '#FBEDCB',
  scrim: 'rgba(23, 20, 18, 0.55)',
};

const darkColours: Colours = {
  background: '#171412',
  surface: '#24201D',
  surfaceMuted: '#322C28',
  border: '#3B3530',
  borderStrong: '#8F857A',
  text: '#F4EFE8',
  textMuted: '#B8AEA3',
  accent: '#F29AA2',
  accentSurface: '#40222A',
  onAccent: '#2B0A10',
  positive: '#7FD3A0',
  warning: '#F2CB7C',
  warningSurface: '#3A2E14',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export type Colours = typeof lightColours;
export type ColourName = keyof Colours;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radii = { badge: 6, surface: 10, pill: 999 };

/** Browsers draw the fallback while the font files download. */
const FONT_FALLBACK = Platform.OS === 'web' ? ', system-ui, sans-serif' : '';
export const fonts = {
  regular: `PublicSans_400Regular${FONT_FALLBACK}`,
  bold: `PublicSans_700Bold${FONT_FALLBACK}`,
};

export const typography = {
  answer: { fontFamily: fonts.bold, fontSize: 34, lineHeight: 38, letterSpacing: -0.8 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: fonts.bold, fontSize: 19, lineHeight: 25, letterSpacing: -0.2 },
  body: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 24 },
  bodyStrong: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 24 },
  caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
};

export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 680;
export const PRESSED_OPACITY = 0.65;
const WIDE_LAYOUT_MIN_WIDTH = 900;

/** Provided once at the root, so that each control does not subscribe to the colour scheme. */
export const IsDarkContext = createContext(false);

export function useIsDark(): boolean {
  return use(IsDarkContext);
}

export function useColours(): Colours {
  return useIsDark() ? darkColours : lightColours;
}

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}
