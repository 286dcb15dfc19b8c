import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { createMapStyle } from './map-style';
import { THEMES } from './palette';

describe.each(THEMES)('the %s style', (theme) => {
  const style = createMapStyle(theme, 'http://127.0.0.1:3000');

  it("is valid under MapLibre's specification", () => {
    expect(validateStyleMin(style)).toEqual([]);
  });

  it('credits OpenMapTiles and OpenStreetMap', () => {
    expect(style.sources.openmaptiles.attribution).toMatch(
      /© OpenMapTiles.*© OpenStreetMap contributors/,
    );
  });
});
