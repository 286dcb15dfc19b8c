import { bundledCatalogue } from '@dove-va/content/src/bundled-catalogue';
import { createSearchEngine } from './search-engine';

/** Each item is `[id, Italian name, streamId or cases, overrides]`. The vocabulary is the real one. */
function createSearch(...itemRows) {
  const items = itemRows.map(([id, name, answer = 'residual', overrides = {}], index) => ({
    id,
    name: { it: name, en: overrides.en ?? `item${index}` },
    synonyms: { it: overrides.synonyms ?? [], en: [] },
    frequency: overrides.frequency ?? 1,
    cases: typeof answer === 'string' ? [{ streamId: answer }] : answer,
  }));
  const engine = createSearchEngine({ ...bundledCatalogue, items });
  return (query, language = 'it') => engine.search(query, language).map(formatResult);
}

/** "~" marks an approximate result and "#n" the selected case. */
function formatResult({ item, caseIndex, isApproximate }) {
  return `${isApproximate ? '~' : ''}${item.id}${caseIndex === null ? '' : `#${caseIndex}`}`;
}

function createCase(streamId, qualifiers, fields = {}) {
  return { streamId, qualifiers, ...fields };
}

const EMPTY_OR_FULL = [createCase('plastic-metal', ['empty']), createCase('hazardous', ['full'])];

describe('tiers', () => {
  test('ranks exact before prefix before substring', () => {
    const search = createSearch(
      ['substring', 'Portatappo'],
      ['prefix', 'Tappo a corona'],
      ['exact', 'Tappo'],
    );
    expect(search('tappo')).toEqual(['exact', 'prefix', '~substring']);
  });

  test('ranks one edit before words', () => {
    const search = createSearch(['words', 'Bottiglia'], ['one-edit', 'Bottiglia di vetro']);
    expect(search('botiglia di vetro')).toEqual(['one-edit', 'words']);
  });

  test('ranks the commoner item first within a tier', () => {
    const search = createSearch(
      ['rare', 'Lampadario'],
      ['common', 'Lampadina', 'residual', { frequency: 3 }],
    );
    expect(search('lampad')).toEqual(['common', 'rare']);
  });

  test('ranks a whole word before the start of a longer one', () => {
    const search = createSearch(
      ['longer', 'Gasolio', 'residual', { frequency: 3 }],
      ['whole', 'Gas compresso'],
    );
    expect(search('gas')).toEqual(['whole', 'longer']);
  });

  test('ranks a plural as the exact term', () => {
    const search = createSearch(
      ['prefix', 'Piatti pronti', 'organic', { frequency: 3 }],
      ['singular', 'Piatto'],
    );
    expect(search('piatti')).toEqual(['singular', 'prefix']);
  });

  test.each([
    ['it', 'furniture'],
    ['en', 'phone'],
  ])('prefers the %s meaning of a word of both languages', (language, expectedId) => {
    const search = createSearch(
      ['furniture', 'Mobile'],
      ['phone', 'Cellulare', 'electricals', { en: 'Mobile' }],
    );
    expect(search('mobile', language)[0]).toBe(expectedId);
  });
});

describe('spelling', () => {
  const search = createSearch(
    ['glass', 'Vetro'],
    ['cheese', 'Ricotta'],
    ['bulb', 'Lampadina'],
    ['leaves', 'Foglie', 'organic', { synonyms: ['foglia secca'] }],
    ['fish', 'Pesce'],
    ['wallet', 'Portafoglio'],
    ['battery', 'Pila'],
  );

  test.each([
    ['swapped letters', 'vetor', ['glass']],
    ['a missing double letter', 'ricota', ['cheese']],
    ['a wrong letter in a long word', 'lampadima', ['bulb']],
    ['a typo in one of several words', 'dove butto la lampadima rotta', ['bulb']],
    ['a split compound in the plural', 'porta fogli', ['wallet']],
  ])('corrects %s', (_, query, expectedResults) => {
    expect(search(query)).toEqual(expectedResults);
  });

  test.each([
    ['a short word one edit from a term', 'ricetta', ['~cheese']],
    ['a different first letter', 'zampadina', ['~bulb']],
    ['a noun of the other gender', 'pesca', ['~fish']],
    ['a diminutive', 'vetrino', ['~glass']],
  ])('marks as approximate %s', (_, query, expectedResults) => {
    expect(search(query)).toEqual(expectedResults);
  });

  test('allows no edit below four characters', () => {
    expect(search('pla')).toEqual([]);
  });

  test('does not take one plural for the singular of another', () => {
    const searchSheets = createSearch(
      ['leaves', 'Foglie', 'organic', { synonyms: ['foglia secca'], frequency: 3 }],
      ['sheet', 'Foglio'],
    );
    expect(searchSheets('fogli')).toEqual(['sheet', '~leaves']);
  });

  test('marks as approximate a longer word that a complete word only happens to start', () => {
    expect(createSearch(['battery', 'Pila'], ['pilates', 'Pilates'])('pila')).toEqual([
      'battery',
      '~pilates',
    ]);
  });
});

describe('the head noun', () => {
  const search = createSearch(
    ['cap', 'Tappo', 'plastic-metal'],
    ['bottle', 'Flacone', 'plastic-metal'],
    ['box', 'Scatola', 'paper'],
    ['solvent', 'Acetone', 'hazardous'],
    ['sauce', 'Maionese', 'organic'],
    ['battery', 'Pila', 'batteries', { en: 'Battery' }],
    ['charger', 'Caricatore', 'electricals', { en: 'Charger' }],
  );

  test.each([
    ['comes first in Italian', 'pila del caricatore', 'battery'],
    ['comes last in English', 'battery charger', 'charger'],
    ['comes before an English preposition', 'battery of the charger', 'battery'],
    ['is a part whatever it belongs to', "tappo dell'acetone", 'cap'],
    ['is the container of harmless contents', 'flacone di maionese', 'bottle'],
    ['ranks below dangerous contents', 'flacone di acetone', 'solvent'],
    ['ranks below contents that are still there', 'flacone pieno di maionese', 'sauce'],
    ['is approximate as the outer pack of dangerous contents', "scatola dell'acetone", '~box'],
    ['ranks below dangerous contents that it may still hold', 'scatola di acetone', '~solvent'],
    ['may stand in brackets', 'MAIONESE (flacone)', 'bottle'],
  ])('%s', (_, query, expectedResult) => {
    expect(search(query)[0]).toBe(expectedResult);
  });

  test('marks as approximate a term that has the query only as a modifier', () => {
    expect(createSearch(['tent', 'Tenda da campeggio'])('campeggio')).toEqual(['~tent']);
  });

  test('marks as approximate a term that shares only its head with the query', () => {
    expect(createSearch(['case', 'Custodia per occhiali'])('custodia grande')).toEqual(['~case']);
  });

  test('leaves a mere shape to its material', () => {
    expect(
      createSearch(['rack', 'Barre portatutto'], ['iron', 'Ferro', 'bulky'])('barre di ferro'),
    ).toEqual(['iron']);
  });
});

describe('qualifiers', () => {
  const search = createSearch(
    ['can', 'Bomboletta', EMPTY_OR_FULL],
    ['paint', 'Vernice', 'hazardous'],
  );

  test.each([
    'bombolette vuote',
    'bomboletta senza residui',
    'bomboletta (finita)',
    'bomboletta vuo',
  ])('"%s" selects the empty case', (query) => {
    expect(search(query)).toEqual(['can#0']);
  });

  test.each([
    'bomboletta piena',
    'bomboletta non vuota',
    'bomboletta non del tutto vuota',
    'la bomboletta non è vuota',
    'bomboletta mezza vuota',
    'bomboletta con vernice',
  ])('"%s" selects the full case', (query) => {
    expect(search(query)[0]).toBe('can#1');
  });

  test('batteries outrank the material of the matched term', () => {
    const keywords = { it: ['giocattolo di plastica'], en: [] };
    const cases = [
      createCase('residual', ['plastic'], { keywords }),
      createCase('electricals', ['electric']),
    ];
    expect(createSearch(['toy', 'Giocattolo', cases])('giocattolo di plastica a pile')).toEqual([
      'toy#1',
    ]);
  });

  test('a noun of the condition selects its case', () => {
    const cases = [
      createCase('residual', ['dirty']),
      createCase('hazardous', undefined, { when: { it: 'Con solvente' } }),
    ];
    expect(createSearch(['rag', 'Straccio', cases])('straccio sporco di solvente')).toEqual([
      'rag#1',
    ]);
  });

  test('a declared qualifier outranks one that a condition mentions', () => {
    const cases = [
      createCase('organic', undefined, { when: { it: 'Sporco di cibo' } }),
      createCase('residual', ['dirty']),
    ];
    expect(createSearch(['card', 'Cartone', cases])('cartone bagnato')).toEqual(['card#1']);
  });

  test.each(['bottiglia di ceramica', 'bottiglia piena', 'bottiglia elettrica'])(
    'marks as approximate a stream that "%s" contradicts',
    (query) => {
      expect(createSearch(['bottle', 'Bottiglia', 'glass'])(query)).toEqual(['~bottle']);
    },
  );

  test('marks as approximate a material for which an item sorted by material has no case', () => {
    const cases = [createCase('residual', ['ceramic']), createCase('bulky', ['metal'])];
    expect(createSearch(['mug', 'Tazza', cases])('tazza di carta')).toEqual(['~mug']);
  });

  test('a negated word matches only a negated word', () => {
    const searchThermometers = createSearch(
      ['mercury', 'Termometro a mercurio', 'hazardous'],
      ['gallium', 'Termometro senza mercurio'],
    );
    expect(searchThermometers('termometri senza mercurio')).toEqual(['gallium']);
  });
});

describe('sentences and lists', () => {
  const search = createSearch(
    ['newspaper', 'Giornale', 'paper'],
    ['can', 'Lattina', 'plastic-metal', { frequency: 3 }],
    ['bag', 'Borsa di pelle', 'clothes'],
    ['rice-bag', 'Sacchetto del riso'],
  );

  test.each([
    ['drops the wording of a question', 'dove si buttano le lattine?', ['can']],
    ['drops the bin that a question suggests', 'la lattina va nel vetro?', ['can']],
    ['completes a half-typed word after a question', 'dove butto il giorna', ['newspaper']],
    ['answers each entry of a list in order', 'giornali/lattine', ['newspaper', 'can']],
    ['ignores examples in brackets', 'giornali (quotidiani, settimanali)', ['newspaper']],
    ['lets the first of alternative materials decide', 'borse in pelle o tessuto', ['bag']],
    ['accepts any word order', 'riso sacchetto', ['rice-bag']],
    ['marks as approximate a reordering across "con"', 'riso con sacchetto', ['~rice-bag']],
    ['ignores quantities and model codes', '2 lattine da 330ml x6', ['can']],
    ['accepts a synonym of one word', 'busta di riso', ['rice-bag']],
    [
      'marks as approximate a result that leaves a word unexplained',
      'giornale fotonico',
      ['~newspaper'],
    ],
  ])('%s', (_, query, expectedResults) => {
    expect(search(query)).toEqual(expectedResults);
  });
});
