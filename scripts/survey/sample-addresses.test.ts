import { sampleAddresses } from './sample-addresses';

/** A 10 by 10 grid of streets named "Via ROW COLUMN". */
const STREET_SEGMENTS = Array.from({ length: 100 }, (_value, index) => {
  const [row, column] = [Math.floor(index / 10), index % 10];
  return {
    name: `Via ${row} ${column}`,
    lat: 41 + row / 100,
    lon: 12 + column / 100,
    districtId: 1,
  };
});

function sampleStreets(streetSegments, count) {
  return sampleAddresses({ streetSegments, houseNumbers: [] }, count);
}

describe('sampleAddresses', () => {
  it('spreads four samples over the four quadrants', () => {
    const quadrants = sampleStreets(STREET_SEGMENTS, 4).map(({ street }) =>
      street.replace(/[0-4]/g, 'low').replace(/[5-9]/g, 'high'),
    );
    expect(new Set(quadrants).size).toBe(4);
  });

  it('takes the requested count from each district, or all the streets that it has', () => {
    const otherStreet = { name: 'Via Sola', lat: 42, lon: 12, districtId: 2 };
    const streets = sampleStreets([...STREET_SEGMENTS, otherStreet], 20).map(
      ({ street }) => street,
    );
    expect(new Set(streets).size).toBe(21);
  });

  it('does not depend on the order of the records', () => {
    expect(sampleStreets(STREET_SEGMENTS.toReversed(), 7)).toEqual(
      sampleStreets(STREET_SEGMENTS, 7),
    );
  });

  it('prefers an imported house number', () => {
    const houseNumbers = [
      { street: 'Via 9 9', number: '42', lat: 41.09, lon: 12.09, districtId: 1 },
    ];
    expect(sampleAddresses({ streetSegments: STREET_SEGMENTS, houseNumbers }, 1)).toEqual([
      { street: 'Via 9 9', houseNumbers: ['42'] },
    ]);
  });

  it('tries low numbers in a district that has streets but no house numbers', () => {
    expect(sampleStreets(STREET_SEGMENTS, 1)).toMatchObject([{ houseNumbers: ['1', '2', '10'] }]);
  });
});
