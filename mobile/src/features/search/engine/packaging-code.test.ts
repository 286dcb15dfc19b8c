import { bundledCatalogue } from '@dove-va/content/src/bundled-catalogue';
import { createSearchEngine } from './search-engine';

const engine = createSearchEngine(bundledCatalogue);

function listConfidentIds(query) {
  return engine
    .search(query, 'it')
    .filter((result) => !result.isApproximate)
    .map(({ item }) => item.id);
}

test.each([
  [
    'pet-packaging',
    ['PET 1', '01', '1', 'PET', 'pet-01', '1PET', 'PETE 1', '♻ 01 PET', 'dove butto il PET 1?'],
  ],
  ['hdpe-packaging', ['HDPE 2', 'PE-HD 02', '02 pehd', 'PE 2']],
  ['ldpe-packaging', ['04 PE-LD', 'LDPE4']],
  ['pp-packaging', ['pp', '#5', 'plastica 5']],
  ['other-plastic-packaging', ['07', 'O 7', '7 OTHER']],
  ['alu-packaging', ['alu41', 'codice 41']],
  ['for-cork-packaging', ['FOR 51']],
  ['gl-packaging', ['GL 70', '72 gl']],
  ['paper-plastic-aluminium-composite', ['C/PAP 84', 'cpap84', '84 C / PAP', 'PAP 84']],
  ['plastic-metal-composite', ['C/LDPE 90', 'C/PE-LD 90', 'C/ALU']],
])('finds %s in each spelling', (expectedId, queries) => {
  expect(queries.filter((query) => listConfidentIds(query)[0] !== expectedId)).toEqual([]);
});

test.each(bundledCatalogue.vocabulary.packagingCodes)(
  'every number of $itemId finds that item',
  ({ itemId, numbers }) => {
    for (const number of numbers) expect(listConfidentIds(String(number))[0]).toBe(itemId);
  },
);

test.each(['PET 5', 'GL 41', 'C/PAP 21', 'C/PAP 90', 'PAP 23', 'ALU 40', 'PP 06', 'FE 41'])(
  'gives no confident answer to "%s"',
  (query) => {
    expect(listConfidentIds(query)).toEqual([]);
  },
);

test('suggests both readings of a contradictory code', () => {
  expect(engine.search('PET 5', 'it').map(({ item }) => item.id)).toEqual([
    'pet-packaging',
    'pp-packaging',
  ]);
});

test.each([
  ['a term that looks like a code', 'PS5', 'games-console'],
  ['such a term in a longer query', 'PS5 rotta', 'games-console'],
  ['a voltage', 'pila 3 V', 'battery'],
  ['the thing that bears the code', 'giocattolo PP 5', 'toy'],
  ['dangerous contents', 'flacone di acido HDPE 2', 'acid'],
])('gives way to %s', (_, query, expectedId) => {
  expect(listConfidentIds(query)[0]).toBe(expectedId);
});
