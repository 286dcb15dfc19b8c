export const THEMES = ['light', 'dark'] as const;

export type Theme = (typeof THEMES)[number];

const LIGHT_PALETTE = {
  land: '#F3EFE8',
  institution: '#EDE7DC',
  park: '#D9E4C9',
  wood: '#CFDDBE',
  water: '#B3D1DC',
  building: '#E7E0D4',
  buildingOutline: '#DDD5C7',
  rail: '#C2B9AC',
  path: '#CBC1B1',
  pedestrian: '#FAF8F3',
  minorRoad: '#FFFFFF',
  minorRoadCasing: '#DDD5C8',
  majorRoad: '#FFF8E6',
  majorRoadCasing: '#DDCDAE',
  motorway: '#F5DFB0',
  motorwayCasing: '#D6BB86',
  streetLabel: '#5F574E',
  placeLabel: '#655B50',
  cityLabel: '#37312B',
  waterLabel: '#356072',
  parkLabel: '#4A623A',
  stationLabel: '#4B5B78',
  labelHalo: '#FAF8F3',
};

export type Palette = typeof LIGHT_PALETTE;

const DARK_PALETTE: Palette = {
  land: '#1E1B19',
  institution: '#23201D',
  park: '#212A20',
  wood: '#1F2C20',
  water: '#1A303B',
  building: '#292522',
  buildingOutline: '#2E2A26',
  rail: '#4A443E',
  path: '#453F39',
  pedestrian: '#38332E',
  minorRoad: '#443E39',
  minorRoadCasing: '#191615',
  majorRoad: '#5A5147',
  majorRoadCasing: '#191615',
  motorway: '#726148',
  motorwayCasing: '#191615',
  streetLabel: '#C4BBB0',
  placeLabel: '#B5AA9C',
  cityLabel: '#E6DFD5',
  waterLabel: '#8DB5C7',
  parkLabel: '#9DB58C',
  stationLabel: '#A7B6D3',
  labelHalo: '#1E1B19',
};

export const PALETTES: Record<Theme, Palette> = { light: LIGHT_PALETTE, dark: DARK_PALETTE };
