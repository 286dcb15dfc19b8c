import { bundledCatalogue } from '@dove-va/content/src/bundled-catalogue';
import { listTerms } from '@dove-va/content/src/items/check-duplicate-terms';
import { LANGUAGES } from '@dove-va/contract/src/language';
import fc from 'fast-check';
import {
  createSearchEngine,
  getResultStreamId,
  MAX_QUERY_LENGTH,
  MAX_RESULT_COUNT,
} from './search-engine';

const { items, vocabulary } = bundledCatalogue;
const { search } = createSearchEngine(bundledCatalogue);

describe('everyday queries', () => {
  test.each([
    ['pila', 'battery', 'batteries'],
    ['OCCHIÁLI', 'spectacles', 'residual'],
    ['dove butto le pile del telecomando?', 'battery', 'batteries'],
    ['bicchiere di vetro', 'drinking-glass', 'residual'],
    ['bicchiere di plastica', 'plastic-cup', 'plastic-metal'],
    ['bottiglia di vetro', 'glass-bottle', 'glass'],
    ['bottiglia di ceramica', 'bottle', 'residual'],
    ['cartone pizza unto', 'pizza-box', 'organic'],
    ['spazzolino elettrico', 'electric-toothbrush', 'electricals'],
    ['bomboletta piena', 'aerosol-can', 'hazardous'],
    ['giocattolo senza pile', 'toy', 'residual'],
    ['biglietto di auguri con musica', 'greeting-card', 'electricals'],
    ['scatola delle medicine', 'medicine-box', 'paper'],
    ['blister con pastiglie', 'medicine-blister', 'medicines'],
    ['tappo del detersivo', 'cap', 'plastic-metal'],
    ['appendini/appendiabiti', 'clothes-hanger', 'plastic-metal'],
    ['ALCOOL (contenitore vuoto)', 'denatured-alcohol', 'plastic-metal'],
    ['mobili in legno', 'furniture', 'bulky'],
    ['vasetti per alimenti', 'jar', 'glass'],
    ['oggetti vecchi in plastica', 'hard-plastic', 'bulky'],
    ['sacchi di macerie del bagno', 'rubble', 'rubble'],
    ['pila di giornali', 'newspaper', 'paper'],
    ['battery charger', 'charger', 'electricals'],
    ['automobile batteries', 'car-battery', 'hazardous'],
    ['paint can lid', 'jar-lid', 'plastic-metal'],
    ["aerosol can that isn't empty", 'aerosol-can', 'hazardous'],
    ['where can I throw a greasy pizza box?', 'pizza-box', 'organic'],
  ])('"%s" gives %s in %s under either interface language', (query, id, streamId) => {
    for (const language of LANGUAGES) {
      const [result] = search(query, language);
      expect([result.item.id, getResultStreamId(result), result.isApproximate]).toEqual([
        id,
        streamId,
        false,
      ]);
    }
  });

  test.each([
    '',
    '  ',
    '?!',
    'zzqx',
    'amore',
    'gatto',
    'ciao',
    'lunedì',
    'roma',
    'hello',
    'che ore sono',
    'dove butto',
  ])('"%s" finds nothing', (query) => {
    expect(search(query, 'it')).toEqual([]);
  });

  test('"latta" is not read as the singular of milk', () => {
    expect(search('latta del latte in polvere', 'it')[0].item.id).toBe('food-tin');
  });

  test('an English non-waste word may start an Italian term', () => {
    expect(search('farm', 'it')[0].isApproximate).toBe(false);
  });

  test('ignores text past MAX_QUERY_LENGTH', () => {
    const query = 'pila'.padEnd(MAX_QUERY_LENGTH) + 'divano '.repeat(15_000);
    expect(search(query, 'it')).toEqual(search('pila', 'it'));
  });
});

describe('properties', () => {
  const parameters = { seed: 1, numRuns: 500 };
  const words = LANGUAGES.flatMap((language) => [
    ...items.flatMap((item) => item.name[language].split(' ')),
    ...Object.values(vocabulary.wordClasses).flatMap((list) => list[language]),
    ...Object.values(vocabulary.qualifiers).flatMap((qualifier) => qualifier.words[language]),
  ]);
  const token = fc.oneof(
    fc.constantFrom(...words),
    fc.constantFrom(...'()/,-01c'),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  const query = fc.array(token, { maxLength: 6 }).map((tokens) => tokens.join(' '));

  function checkResults(assertResults) {
    fc.assert(
      fc.property(query, fc.constantFrom(...LANGUAGES), (text, language) =>
        assertResults(search(text, language)),
      ),
      parameters,
    );
  }

  test('any text gives at most MAX_RESULT_COUNT results', () => {
    checkResults((results) => expect(results.length).toBeLessThanOrEqual(MAX_RESULT_COUNT));
  });

  test('no item occurs twice', () => {
    checkResults((results) =>
      expect(new Set(results.map(({ item }) => item.id)).size).toBe(results.length),
    );
  });

  test('approximate results come last', () => {
    checkResults((results) => {
      const flags = results.map((result) => Number(result.isApproximate));
      expect(flags).toEqual([...flags].sort());
    });
  });

  function isFoundFirst(item, term, language) {
    const [result] = search(term, language);
    return result?.item === item && !result.isApproximate;
  }

  test.each(LANGUAGES)('every %s name finds its item first', (language) => {
    const failedItems = items.filter((item) => !isFoundFirst(item, item.name[language], language));
    expect(failedItems.map(({ id }) => id)).toEqual([]);
  });

  test('any term finds its item first', () => {
    const terms = LANGUAGES.flatMap((language) =>
      items.flatMap((item) => listTerms(item, language).map((term) => [item, term, language])),
    );
    const term = fc.nat(terms.length - 1).map((index) => terms[index]);
    fc.assert(
      fc.property(term, (args) => isFoundFirst(...args)),
      parameters,
    );
  });

  test.each(LANGUAGES)('every prefix of the %s name of a weekly item has results', (language) => {
    const names = items.filter((item) => item.frequency === 3).map((item) => item.name[language]);
    const prefixes = names.flatMap((name) =>
      Array.from(name, (_, index) => name.slice(0, index + 1)),
    );
    expect(prefixes.filter((prefix) => search(prefix, language).length === 0)).toEqual([]);
  });
});
