import path from 'node:path';
import { buildContent } from '../build-content';
import { packCatalogue } from './pack-catalogue';
import { unpackCatalogue } from './unpack-catalogue';

const { catalogue } = buildContent(path.join(__dirname, '..', '..')).bundle;

function roundTrip(value) {
  return unpackCatalogue(JSON.parse(JSON.stringify(packCatalogue(value))));
}

function createCatalogue(itemFields) {
  return { ...catalogue, items: [{ ...catalogue.items[0], ...itemFields }] };
}

function omitEmptyKeywords(key, value) {
  return key === 'keywords' && value?.it.length === 0 && value.en.length === 0 ? undefined : value;
}

test('unpacking restores the whole catalogue', () => {
  expect(roundTrip(catalogue)).toEqual(JSON.parse(JSON.stringify(catalogue, omitEmptyKeywords)));
});

test.each(['iPad', 'DVD', 'Étagère', '33 giri'])('unpacking restores the case of "%s"', (text) => {
  const name = { it: text, en: text };
  expect(roundTrip(createCatalogue({ name })).items[0].name).toEqual(name);
});

test.each([';', '|', '~'])('packing refuses a term that contains "%s"', (separator) => {
  const synonyms = { it: [`a${separator}b`], en: [] };
  expect(() => packCatalogue(createCatalogue({ synonyms }))).toThrow(
    `must not contain "${separator}"`,
  );
});
