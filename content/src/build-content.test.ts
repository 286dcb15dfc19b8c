import { cpSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildContent } from './build-content';

const CONTENT_DIRECTORY = path.join(__dirname, '..');
const VALID_CASE = { streamId: 'paper', steps: ['flatten'], basis: { principle: 'clean-paper' } };

function serializeItem(name, overrides = {}) {
  return JSON.stringify({
    name: { it: name, en: name },
    synonyms: { it: [], en: [] },
    frequency: 1,
    cases: [VALID_CASE],
    ...overrides,
  });
}

function serializeItemWithCase(name, caseOverrides) {
  return serializeItem(name, { cases: [{ ...VALID_CASE, ...caseOverrides }] });
}

const FAULTY_FILES = [
  ['bad-syntax.yaml', 'name: [', /line 1/],
  ['wrong-extension.yml', serializeItem('a'), /extension/],
  ['unknown-key.yaml', serializeItem('b', { colour: 'red' }), /colour/],
  ['no-translation.yaml', serializeItem('c', { name: { it: 'c' } }), /name\.en/],
  ['no-basis.yaml', serializeItemWithCase('d', { basis: undefined }), /basis/],
  ['unknown-stream.yaml', serializeItemWithCase('e', { streamId: 'wood' }), /streamId/],
  [
    'unknown-source.yaml',
    serializeItemWithCase('f', { basis: { source: 'x' } }),
    /unknown source "x"/,
  ],
  ['unknown-phrase.yaml', serializeItemWithCase('g', { steps: ['x'] }), /unknown phrase "x"/],
  ['kerbside-pickup.yaml', serializeItemWithCase('h', { homePickup: true }), /homePickup/],
  [
    'no-condition.yaml',
    serializeItem('i', { cases: [VALID_CASE, VALID_CASE] }),
    /"when" is required/,
  ],
  ['semicolon.yaml', serializeItem('k;l'), /"k;l" must not contain ";"/],
  [
    'vertical-bar.yaml',
    serializeItem('m', { synonyms: { it: ['m|n'], en: [] } }),
    /must not contain "\|"/,
  ],
  [
    'tilde.yaml',
    serializeItemWithCase('o', { keywords: { it: [], en: ['o~p'] } }),
    /must not contain "~"/,
  ],
  ['same-term.yaml', serializeItem('CAFFE'), /also in items\/a-valid\.yaml/],
  ['other/a-valid.yaml', serializeItem('j'), /id "a-valid" is also in/],
];

describe('content with several faulty files', () => {
  let faults;

  beforeAll(() => {
    const directory = mkdtempSync(path.join(tmpdir(), 'dove-va-content-'));
    cpSync(CONTENT_DIRECTORY, directory, {
      recursive: true,
      filter: (file) => path.basename(file) !== 'items',
    });
    mkdirSync(path.join(directory, 'items/other'), { recursive: true });
    for (const [file, text] of [['a-valid.yaml', serializeItem('Caffè')], ...FAULTY_FILES]) {
      writeFileSync(path.join(directory, 'items', file), text);
    }
    try {
      buildContent(directory);
    } catch (error) {
      faults = error.faults;
    } finally {
      rmSync(directory, { recursive: true });
    }
  });

  test.each(FAULTY_FILES)('reports %s', (file, _text, expectedMessage) => {
    expect(faults).toContainEqual({
      file: `items/${file}`,
      message: expect.stringMatching(expectedMessage),
    });
  });

  test('reports fewer than 300 items', () => {
    expect(faults).toContainEqual({
      file: 'items',
      message: expect.stringContaining('at least 300'),
    });
  });

  test('does not report the valid file', () => {
    expect(faults.map(({ file }) => file)).not.toContain('items/a-valid.yaml');
  });
});

test('the real content builds without a fault and has at least 300 items', () => {
  expect(buildContent(CONTENT_DIRECTORY).bundle.catalogue.items.length).toBeGreaterThanOrEqual(300);
});
