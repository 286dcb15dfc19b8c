import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGES } from '@dove-va/contract/src/language';
import { buildContent, InvalidContentError } from './build-content';
import { listTerms } from './items/check-duplicate-terms';
import { packCatalogue } from './search/pack-catalogue';

const CONTENT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(CONTENT_DIRECTORY, 'generated');

/** Renames a temporary file into place, so that a running bundler never reads half a file. */
function writeJson(fileName: string, value: unknown): void {
  const outputPath = path.join(OUTPUT_DIRECTORY, fileName);
  const temporaryPath = `${outputPath}.${process.pid}.tmp`;
  writeFileSync(temporaryPath, JSON.stringify(value));
  renameSync(temporaryPath, outputPath);
}

try {
  const { bundle, places } = buildContent(CONTENT_DIRECTORY);
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeJson('catalogue.json', packCatalogue(bundle.catalogue));
  writeJson('guide.json', bundle.guide);
  writeJson('places.json', places);

  const { meta, items } = bundle.catalogue;
  const terms = items.flatMap((item) => LANGUAGES.flatMap((language) => listTerms(item, language)));
  console.error(
    `Content version ${meta.version}: ${meta.itemCount} items, ${terms.length} search terms`,
  );
} catch (error) {
  if (!(error instanceof InvalidContentError)) throw error;
  console.error(`${error.message}\nContent faults: ${error.faults.length}`);
  process.exitCode = 1;
}
