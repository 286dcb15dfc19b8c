import { createOsmPoint, EMPTY_MAP_DATA } from '../../../test/support/test-app';
import { createTestDatabase } from '../../../test/support/test-database';
import { hasMapImport } from '../database/local-database';
import { openDatabase } from '../database/open-database';
import { loadMapData, saveMapData } from './map-data-repository';

const POSITION = { lat: 41.9012345, lon: 12.5012345, districtId: null };
const MAP_DATA = {
  points: [createOsmPoint({ name: `Sant'Anna "è"; --`, streams: ['batteries', 'medicines'] })],
  streetSegments: [{ name: 'Via Appia', lengthM: 12, ...POSITION }],
  houseNumbers: Array.from({ length: 2500 }, (_, index) => ({
    street: 'Via Appia',
    number: `${index}`,
    ...POSITION,
  })),
  places: [{ name: 'Pigneto', kind: 'neighbourhood', ...POSITION, districtId: 5 }],
  districtBoundaries: [{ districtId: 5, geometry: { type: 'MultiPolygon', coordinates: [] } }],
  roadGraphTiles: [{ path: '2/000/759/649.gph', data: Buffer.from([0, 255, 39]) }],
};

let testDatabase;
let database;

beforeEach(async () => {
  testDatabase = await createTestDatabase();
  database = await openDatabase(testDatabase.url);
});

afterEach(async () => {
  await database.destroy();
  await testDatabase.drop();
});

describe('map data repository', () => {
  it('loads what it saved', async () => {
    const id = await saveMapData(database, MAP_DATA);
    const { mapImport, mapData } = await loadMapData(database);
    expect(mapImport.id).toBe(id);
    expect(mapData).toEqual(MAP_DATA);
  });

  it('reports an import only after one is saved', async () => {
    expect(await hasMapImport(testDatabase.url)).toBe(false);
    await saveMapData(database, EMPTY_MAP_DATA);
    expect(await hasMapImport(testDatabase.url)).toBe(true);
  });

  it('keeps the old data if the last statement of a save fails', async () => {
    await saveMapData(database, MAP_DATA);
    const roadGraphTiles = [...MAP_DATA.roadGraphTiles, ...MAP_DATA.roadGraphTiles];
    await expect(saveMapData(database, { ...EMPTY_MAP_DATA, roadGraphTiles })).rejects.toThrow(
      'duplicate key',
    );
    expect((await loadMapData(database)).mapData).toEqual(MAP_DATA);
  });

  it('keeps one import whole when two are saved at once', async () => {
    await Promise.all([saveMapData(database, MAP_DATA), saveMapData(database, MAP_DATA)]);
    expect((await loadMapData(database)).mapData).toEqual(MAP_DATA);
  });
});
