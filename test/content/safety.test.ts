import { bundledCatalogue } from '@dove-va/content/src/bundled-catalogue';
import { listTerms } from '@dove-va/content/src/items/check-duplicate-terms';
import { KERBSIDE_STREAM_IDS } from '@dove-va/content/src/streams/stream-id';
import { LANGUAGES } from '@dove-va/contract/src/language';
import {
  createSearchEngine,
  getResultStreamId,
} from '@dove-va/mobile/src/features/search/engine/search-engine';
import { DANGEROUS_QUERIES } from './dangerous-queries';

const { items } = bundledCatalogue;
const { search } = createSearchEngine(bundledCatalogue);

describe.each(LANGUAGES)('dangerous %s queries', (language) => {
  test.each(DANGEROUS_QUERIES[language])('the first result for "%s" is not kerbside', (query) => {
    const [result] = search(query, language);
    expect(KERBSIDE_STREAM_IDS).not.toContain(getResultStreamId(result));
  });
});

test('the catalogue has at least 1,200 items', () => {
  expect(items.length).toBeGreaterThanOrEqual(1200);
});

test('the catalogue has at least 8,000 search terms', () => {
  const terms = LANGUAGES.flatMap((language) => items.flatMap((item) => listTerms(item, language)));
  expect(terms.length).toBeGreaterThanOrEqual(8000);
});
