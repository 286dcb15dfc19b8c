import { bundledCatalogue } from '@dove-va/content/src/bundled-catalogue';
import { computeContrastRatio, getReadableTextColour } from './contrast';

test('black on white has a contrast ratio of 21', () => {
  expect(computeContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

test.each(Object.values(bundledCatalogue.streams))(
  'the badge of $id meets WCAG AA',
  ({ colourHex }) => {
    expect(
      computeContrastRatio(colourHex, getReadableTextColour(colourHex)),
    ).toBeGreaterThanOrEqual(4.5);
  },
);
