import { bundledCatalogue } from '@dove-va/content/src/bundled-catalogue';
import { LANGUAGES } from '@dove-va/contract/src/language';
import { createSearchEngine, getResultStreamId } from './search-engine';

const { search } = createSearchEngine(bundledCatalogue);

/** Returns "id stream" of the first result, after "~" if it is approximate. */
function formatFirstResult(query, language) {
  const [result] = search(query, language);
  return `${result.isApproximate ? '~' : ''}${result.item.id} ${getResultStreamId(result)}`;
}

describe('an Italian query', () => {
  test.each([
    ['a harmless adjective', 'padella antiaderente graffiata', 'frying-pan bulky'],
    ['an adjective of damage', 'calice scheggiato', 'drinking-glass residual'],
    ['an unknown participle and a drop-off item', 'divano sfoderato', 'sofa bulky'],
    ['an unknown participle and a kerbside item', 'spugna irradiata', '~sponge residual'],
    ['a relative clause', 'ferro da stiro che perde acqua', 'clothes-iron electricals'],
    ['a clause that may describe another case', 'giocattolo che fa le bolle', '~toy residual'],
    ['a negated clause', 'penna che non scrive più', 'pen residual'],
    ['a quantity in brackets', 'calcinacci del bagno (3 sacchi)', 'rubble rubble'],
    ['a sack as a unit', '3 sacchi di calcinacci', 'rubble rubble'],
    ['an empty sack', 'sacco di sabbia vuoto', 'bag plastic-metal'],
    ['Roman function words', 'ndo se butta er cartone da pizza zozzo', 'pizza-box organic'],
    ['a Roman adjective', 'boccia de vino vota', 'glass-bottle glass'],
    ['a Roman single "r"', 'er tappo della bira', 'crown-cap plastic-metal'],
    ['a Roman "j"', "'na bottija de vetro", 'glass-bottle glass'],
    ['a diminutive', 'forchettine di plastica', 'plastic-cutlery residual'],
    ['a question about pickup', 'chi ritira la lavatrice?', 'washing-machine electricals'],
    ['a brand of many products', 'divano letto IKEA', 'sofa bulky'],
    ['a brand alone', 'Peroni da 66 vuota', 'glass-bottle glass'],
    ['a brand in another pack', 'lattina di Peroni', 'drink-can plastic-metal'],
    ['a brand after its product', 'shampoo Pantene finito', 'shampoo-bottle plastic-metal'],
    ['a drink that comes in glass', 'bottiglietta di amaro', 'glass-bottle glass'],
    ['the name of a drink as an adjective', 'cioccolato amaro', 'sweets organic'],
    ['an emptied food', 'yogurt vuoto', 'yoghurt-pot plastic-metal'],
    ['the purpose of an unambiguous noun', 'phon per capelli', 'hair-dryer electricals'],
    ['the purpose of an ambiguous noun', 'piastra per cialde', '~hair-straightener electricals'],
    ['food as contents', 'cartone della pizza con mozzarella', 'pizza-box organic'],
    [
      'two missing letters and a qualifier',
      'bagnoscuma vuoto',
      '~liquid-soap-bottle plastic-metal',
    ],
    ['a typo in a plural', 'giornalli vecchi', 'newspaper paper'],
    ['an adjective that implies a battery', 'macchinina telecomandata', 'toy-car electricals'],
    ['a verb that hints at a battery', 'bambola che non piange più', 'doll electricals'],
    ['a hint of contents', 'bomboletta nuova', 'aerosol-can hazardous'],
    ['a state that overrides a hint', 'bomboletta scaduta vuota', 'aerosol-can plastic-metal'],
    ['a hazard that no case covers', 'flacone infiammabile', '~chemical-product hazardous'],
    ['an unexplained dangerous item', 'pennarello a solvente', '~solvent hazardous'],
    ['the empty box of a dangerous item', 'scatola di Tachipirina vuota', '~box paper'],
  ])('with %s: "%s" gives %s', (_, query, expectedResult) => {
    expect(formatFirstResult(query, 'it')).toBe(expectedResult);
  });

  test('is approximate for a term that swaps its head and its purpose', () => {
    expect(search('bombola della stufa', 'it')[0].isApproximate).toBe(true);
  });
});

describe('an English query', () => {
  test.each([
    ['a harmless participle', 'scratched DVDs', 'optical-disc residual'],
    ['a relative clause', "kettle that doesn't work anymore", 'kettle electricals'],
    ['a shop before the head', 'flattened Zalando box', 'box paper'],
    ['a drink that comes in glass', 'empty Aperol bottle', 'glass-bottle glass'],
    ['a shape as its head', 'corrugated board', '~cardboard paper'],
    ['an accessory of a dangerous item', 'car sponge', '~sponge residual'],
  ])('with %s: "%s" gives %s', (_, query, expectedResult) => {
    expect(formatFirstResult(query, 'en')).toBe(expectedResult);
  });
});

describe('a query that names no waste', () => {
  test.each([
    ['a word one initial from a keyword', 'destino'],
    ['a phrase with one correctable word', 'forza roma'],
    ['a phrase that ends in a number', 'chi sei'],
  ])('finds nothing for %s', (_, query) => {
    expect(search(query, 'it')).toEqual([]);
  });

  test('is approximate if it only modifies the keywords of several items', () => {
    expect(search('cold', 'en')[0].isApproximate).toBe(true);
  });
});

test.each(LANGUAGES)('the %s packTerm of every brand has a confident result', (language) => {
  const packTerms = bundledCatalogue.vocabulary.brands.flatMap(
    ({ packTerm }) => packTerm?.[language] ?? [],
  );
  expect(packTerms.filter((term) => search(term, language)[0].isApproximate)).toEqual([]);
});
