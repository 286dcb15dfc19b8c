import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** The temporary file's name starts with a dot, so the content checker ignores a leftover one. */
export function writeFileAtomically(file: string, text: string): void {
  const temporaryFile = path.join(path.dirname(file), `.${path.basename(file)}.tmp`);
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(temporaryFile, text);
  renameSync(temporaryFile, file);
}
