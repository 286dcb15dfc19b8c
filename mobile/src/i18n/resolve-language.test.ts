import { resolveLanguage } from './resolve-language';

const toLocales = (...tags) =>
  tags.map((languageTag) => ({ languageTag, languageCode: languageTag.slice(0, 2) }));

test('follows the first supported language of the device', () => {
  expect(resolveLanguage(null, toLocales('ro-RO', 'it-IT', 'en-US')).language).toBe('it');
});

test("an unsupported device gets English text and the device's formats", () => {
  expect(resolveLanguage(null, toLocales('de-DE'))).toEqual({ language: 'en', locale: 'de-DE' });
});

test('the language chosen in Settings decides text and formats', () => {
  expect(resolveLanguage('it', toLocales('en-US'))).toEqual({ language: 'it', locale: 'it-IT' });
});
