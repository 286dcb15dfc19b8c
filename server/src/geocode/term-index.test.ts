import fc from 'fast-check';
import { computeTypoCost } from './compare-words';
import { TermIndex } from './term-index';

const termArbitrary = fc.string({
  unit: fc.constantFrom('a', 'b', 'c'),
  minLength: 2,
  maxLength: 5,
});

function assertForRandomTerms(
  check: (index: TermIndex<string>, terms: string[], text: string) => void,
) {
  fc.assert(
    fc.property(
      fc.uniqueArray(termArbitrary, { minLength: 20, maxLength: 40 }),
      termArbitrary,
      (terms, text) =>
        check(new TermIndex(new Map(terms.map((term) => [term, [term]]))), terms, text),
    ),
    { seed: 1 },
  );
}

test('findByPrefix agrees with a scan of all terms', () => {
  assertForRandomTerms((index, terms, prefix) => {
    expect(index.findByPrefix(prefix)).toEqual(
      terms.filter((term) => term.startsWith(prefix)).sort(),
    );
  });
});

test('findWithTypo agrees with a scan of all terms', () => {
  assertForRandomTerms((index, terms, text) => {
    const expected = terms.filter(
      (term) => term !== text && computeTypoCost(text, term) < Infinity,
    );
    expect(new Set(index.findWithTypo(text))).toEqual(new Set(expected));
  });
});
