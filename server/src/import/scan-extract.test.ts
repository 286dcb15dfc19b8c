import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { CITY_BOUNDS } from '../../../test/support/test-city';
import {
  createTestElements,
  HOUSE_NUMBERS,
  writeTestExtract,
} from '../../../test/support/test-extract';
import { indexExtract } from './index-extract';
import { readOsmFile } from './osm/read-osm-file';
import { scanExtract } from './scan-extract';
import { writeRoadNetwork } from './write-road-network';

const BLOCK_BOUNDS = { south: 41.88, west: 12.53, north: 41.882, east: 12.532 };

async function scanElements(elements) {
  const directory = await mkdtemp(path.join(tmpdir(), 'dove-va-scan-'));
  const extractFile = path.join(directory, 'extract.osm.pbf');
  const roadsFile = path.join(directory, 'roads.osm.pbf');
  try {
    await writeTestExtract(extractFile, elements);
    const index = await indexExtract(readOsmFile(extractFile));
    const result = await scanExtract(readOsmFile(extractFile), index);
    await writeRoadNetwork(readOsmFile(extractFile), index.nodes, roadsFile);
    const roadElements = [];
    for await (const block of readOsmFile(roadsFile)) roadElements.push(...block);
    return { ...result, roadElements };
  } finally {
    await rm(directory, { recursive: true });
  }
}

const scanTestCity = (addElements?) => scanElements(createTestElements(addElements));

function addRoad({ addNode, addWay }, lat, tags) {
  const nodeIds = [addNode({ lat, lon: 12.5 }), addNode({ lat, lon: 12.51 })];
  return addWay(nodeIds, { highway: 'residential', ...tags });
}

describe('points', () => {
  it.each([
    ['Farmacia Edificio', 'way', 41.8893, 12.515],
    ['Isola Ecologica di Prova', 'relation', 41.8693, 12.574],
  ])('locates %s, mapped as a %s, at its centre', async (name, type, lat, lon) => {
    const { points } = await scanTestCity();
    const id = expect.stringMatching(`^${type}/\\d+$`);
    expect(points.find((point) => point.name === name)).toMatchObject({ id, lat, lon });
  });

  it('counts what it leaves out, by reason', async () => {
    expect(Object.fromEntries((await scanTestCity()).exclusionCounts)).toEqual({
      'outside Rome': 2,
      'parafarmacia or other shop': 1,
      'disused site': 1,
      'private access': 1,
      'centre of a private firm or another town': 1,
    });
  });
});

describe('gazetteer', () => {
  it('records a house number with its municipio', async () => {
    const expected = {
      street: 'Via Nazionale',
      number: '22/A',
      ...HOUSE_NUMBERS['22/A'],
      districtId: 1,
    };
    expect((await scanTestCity()).houseNumbers).toContainEqual(expected);
  });

  it('reads addr:place on a building', async () => {
    const { houseNumbers } = await scanTestCity(({ addClosedWay }) =>
      addClosedWay(BLOCK_BOUNDS, { 'addr:place': 'Borgo', 'addr:housenumber': '3' }),
    );
    expect(houseNumbers).toContainEqual({
      street: 'Borgo',
      number: '3',
      lat: 41.881,
      lon: 12.531,
      districtId: 5,
    });
  });

  it('records a street with its length and a node near its middle', async () => {
    const { streetSegments } = await scanTestCity();
    const street = streetSegments.find(({ name }) => name === 'Via Nazionale');
    expect(street.lengthM).toBeCloseTo(8276, -1);
    expect([12.5298, 12.5338]).toContain(street.lon);
  });

  it('records a pedestrian multipolygon as a street', async () => {
    const tags = { type: 'multipolygon', highway: 'pedestrian', name: 'Piazza Nuova' };
    const { streetSegments } = await scanTestCity(({ addAreaRelation }) =>
      addAreaRelation(BLOCK_BOUNDS, tags),
    );
    expect(streetSegments.map(({ name }) => name)).toContain('Piazza Nuova');
  });

  it('records no bus stop or proposed road as a street', async () => {
    const { streetSegments } = await scanTestCity((builder) => {
      builder.addNode({ lat: 41.9, lon: 12.5 }, { highway: 'bus_stop', name: 'Nuova' });
      addRoad(builder, 41.9, { highway: 'proposed', name: 'Nuova' });
    });
    expect(streetSegments.map(({ name }) => name)).not.toContain('Nuova');
  });

  it('records places', async () => {
    const { places } = await scanTestCity();
    expect(places).toMatchObject([{ name: 'Pigneto', kind: 'neighbourhood', districtId: 5 }]);
  });
});

describe('road network', () => {
  it('keeps a road just outside Rome for routing but not for addresses', async () => {
    const result = await scanTestCity((builder) => addRoad(builder, 41.8, { name: 'Via Vicina' }));
    expect(result.roadElements.map(({ tags }) => tags?.name)).toContain('Via Vicina');
    expect(result.streetSegments.map(({ name }) => name)).not.toContain('Via Vicina');
  });

  it('leaves out a road far from Rome, and its nodes', async () => {
    const { roadElements } = await scanTestCity((builder) => addRoad(builder, 42.4, {}));
    expect(roadElements).toEqual((await scanTestCity()).roadElements);
  });

  it('keeps turn restrictions, one-way tags and barriers unchanged', async () => {
    const elements = createTestElements(({ addNode, addWay, addRelation }) => {
      const gateId = addNode({ lat: 41.8481234, lon: 12.4812345 }, { barrier: 'gate' });
      const members = [
        {
          type: 'way',
          role: 'from',
          ref: addWay([1, gateId], { highway: 'service', oneway: 'yes' }),
        },
        { type: 'node', role: 'via', ref: gateId },
        { type: 'way', role: 'to', ref: addWay([gateId, 2], { highway: 'service' }) },
      ];
      addRelation(members, { type: 'restriction', restriction: 'no_left_turn' });
    });
    const { roadElements } = await scanElements(elements);
    expect(roadElements).toEqual(expect.arrayContaining(elements.slice(-4)));
  });
});

describe('boundaries', () => {
  it('identifies the municipi by name', async () => {
    const { districtBoundaries } = await scanTestCity();
    expect(districtBoundaries.map(({ districtId }) => districtId)).toEqual([1, 2, 4, 5, 7]);
  });

  it('does not mistake the province of Rome for the comune', async () => {
    const tags = { boundary: 'administrative', admin_level: '6', name: 'Roma' };
    const { points } = await scanTestCity(({ addAreaRelation }) =>
      addAreaRelation({ ...CITY_BOUNDS, south: 41.7 }, tags),
    );
    expect(points).toEqual((await scanTestCity()).points);
  });

  it("rejects an extract that lacks a way of Rome's boundary", async () => {
    const elements = createTestElements();
    const missingId = elements.find(({ tags }) => tags?.name === 'Roma').members[0].ref;
    const partialElements = elements.filter(({ id }) => id !== missingId);
    await expect(scanElements(partialElements)).rejects.toThrow("only part of Rome's boundary");
  });
});

describe('input checks', () => {
  it('rejects an unsorted extract', async () => {
    await expect(scanElements(createTestElements().reverse())).rejects.toThrow('not sorted');
  });

  it('rejects an extract without roads', async () => {
    const elements = createTestElements().filter(({ tags }) => !tags?.highway);
    await expect(scanElements(elements)).rejects.toThrow('no roads');
  });
});
