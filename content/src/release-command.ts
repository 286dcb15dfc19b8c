import path from 'node:path';
import { bundledCatalogue } from './bundled-catalogue';
import { bundledGuide } from './bundled-guide';
import { hasUnreleasedChanges, writeNextRelease } from './release';

const contentDirectory = path.join(__dirname, '..');
const content = { catalogue: bundledCatalogue, guide: bundledGuide };

if (hasUnreleasedChanges(contentDirectory, content)) {
  const today = new Date().toISOString().slice(0, 10);
  console.log(`The content is now version ${writeNextRelease(contentDirectory, content, today)}`);
} else {
  console.log('The content has not changed since its last version');
}
