import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { stringify } from 'yaml';
import { ContentReader } from '../content-reader';
import { loadPlaces } from './load-places';

const LOCATION = { lat: 41.89, lon: 12.49, districtId: 1, source: 'openstreetmap' };

let contentDirectory: string;

beforeEach(() => {
  contentDirectory = mkdtempSync(path.join(tmpdir(), 'places-'));
  mkdirSync(path.join(contentDirectory, 'places'));
});

afterEach(() => rmSync(contentDirectory, { recursive: true }));

function createReader(table: object) {
  writeFileSync(path.join(contentDirectory, 'places/landmarks.yaml'), stringify(table));
  return new ContentReader(contentDirectory);
}

test('a place without aliases gets an empty list', () => {
  const reader = createReader({ colosseo: { name: 'Colosseo', ...LOCATION } });
  expect(loadPlaces(reader)).toEqual([{ name: 'Colosseo', aliases: [], ...LOCATION }]);
});

test("an alias that repeats another place's name is a fault", () => {
  const reader = createReader({
    colosseo: { name: 'Colosseo', ...LOCATION },
    celio: { name: 'Celio', aliases: ['COLOSSEO'], ...LOCATION },
  });
  loadPlaces(reader);
  expect(reader.faults).toEqual([
    { file: 'places/landmarks.yaml', message: 'celio: name "COLOSSEO" is also used by colosseo' },
  ]);
});
