import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { hasUnreleasedChanges, RELEASE_FILE, writeNextRelease } from './release';

const CONTENT = { catalogue: { meta: { version: '7' }, items: [] }, guide: { centres: [] } };

let directory;
beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'dove-va-release-'));
  writeFileSync(
    path.join(directory, RELEASE_FILE),
    "version: '7'\npublishedAt: 2027-01-08\ndigest: old\n",
  );
});
afterEach(() => rmSync(directory, { recursive: true }));

test('a release increments the version', () => {
  expect(writeNextRelease(directory, CONTENT, '2027-02-01')).toBe('8');
});

test('the new version number is not itself a change', () => {
  writeNextRelease(directory, CONTENT, '2027-02-01');
  const catalogue = { ...CONTENT.catalogue, meta: { version: '8' } };
  expect(hasUnreleasedChanges(directory, { ...CONTENT, catalogue })).toBe(false);
});

test('an edit after a release is an unreleased change', () => {
  writeNextRelease(directory, CONTENT, '2027-02-01');
  expect(
    hasUnreleasedChanges(directory, { ...CONTENT, guide: { centres: [{ id: 'acilia' }] } }),
  ).toBe(true);
});
