import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { bundledCatalogue } from '@dove-va/content/src/bundled-catalogue';
import { createSearchEngine } from '@dove-va/mobile/src/features/search/engine/search-engine';
import { REPOSITORY_ROOT } from '../support/test-process';

const RULINGS_FILE = path.join(REPOSITORY_ROOT, '../shared/rome/rulings.csv');
/** Captures the first two columns: `item_it`, which may be quoted, and `stream`. */
const ROW_PATTERN = /^("?)(?<query>.+?)\1,(?<stream>\w+),/gm;
/** Rows with these values name no destination. */
const UNUSABLE_STREAMS = ['not_glass', 'not_paper', 'not_found'];
/** The values of the `stream` column that differ from the catalogue's stream ids. */
const STREAM_IDS_BY_VALUE = {
  plastic_metal: ['plastic-metal'],
  weee: ['electricals'],
  textiles: ['clothes'],
  retailer: ['back-to-seller'],
  call_ama: ['ask-ama'],
  centre: ['hazardous', 'oil', 'rubble', 'bulky'],
};

function readUsableRulings() {
  const [, ...rows] = readFileSync(RULINGS_FILE, 'utf8').matchAll(ROW_PATTERN);
  return rows
    .map(({ groups }) => [groups.query, groups.stream])
    .filter(([, stream]) => !UNUSABLE_STREAMS.includes(stream));
}

if (existsSync(RULINGS_FILE)) {
  const { search } = createSearchEngine(bundledCatalogue);

  test.each(readUsableRulings())('"%s" gives a confident first result in %s', (query, stream) => {
    const [{ item, caseIndex, isApproximate }] = search(query, 'it');
    const cases = caseIndex === null ? item.cases : [item.cases[caseIndex]];
    const expectedStreamIds = STREAM_IDS_BY_VALUE[stream] ?? [stream];

    expect(isApproximate).toBe(false);
    expect(cases.filter(({ streamId }) => expectedStreamIds.includes(streamId))).not.toEqual([]);
  });
} else {
  process.stderr.write('Skipped the rulings test: ../shared/rome is absent\n');
  test.skip('each ruling gives a confident first result', () => {});
}
