import { createOsmPoint } from '../../../test/support/test-app';
import { mergeCentres } from './merge-centres';

const CENTRE = { id: 'test', lat: 41.9, lon: 12.5, streams: ['garden'], status: 'operating' };

function createPointAt(kind, distanceM) {
  const lat = CENTRE.lat + distanceM / 111_195;
  return createOsmPoint({ kind, lat, lon: CENTRE.lon, streams: ['batteries'] });
}

describe('mergeCentres', () => {
  it("keeps only AMA's id and streams for an OSM centre at the same site", () => {
    const points = mergeCentres([CENTRE], [createPointAt('centre', 100)]);
    expect(points).toMatchObject([{ id: 'ama/test', streams: ['garden'] }]);
  });

  it('widens the site of a centre whose gate is not located', () => {
    const centre = { ...CENTRE, approximateWithinM: 500 };
    expect(mergeCentres([centre], [createPointAt('centre', 600)])).toHaveLength(1);
  });

  it('marks a centre that only OSM knows as unconfirmed', () => {
    const points = mergeCentres([CENTRE], [createPointAt('centre', 600)]);
    expect(points.map(({ status }) => status)).toEqual(['operating', 'unconfirmed']);
  });

  it("drops a container in the centre's yard", () => {
    expect(mergeCentres([CENTRE], [createPointAt('container', 20)])).toHaveLength(1);
  });

  it.each([
    ['container', 100],
    ['pharmacy', 20],
  ])('keeps a %s at %d m', (kind, distanceM) => {
    const point = createPointAt(kind, distanceM);
    expect(mergeCentres([CENTRE], [point])).toContainEqual(point);
  });
});
