import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { MOBILE_DIRECTORY, runExpo } from '../expo-cli';
import { writeServiceWorker } from './write-service-worker';

const COMPRESSIBLE_FILE_PATTERN = /\.(css|html|js|mjs|ttf|webmanifest)$/;

async function writeCompressedCopies(file: string): Promise<void> {
  const bytes = await readFile(file);
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
}

export async function buildWebApp(outputDirectory: string): Promise<void> {
  await runExpo(
    MOBILE_DIRECTORY,
    ['export', '--platform', 'web', '--output-dir', outputDirectory],
    { APP_PLATFORM: 'web' },
  );
  await writeServiceWorker(outputDirectory);
  const files = await readdir(outputDirectory, { recursive: true });
  await Promise.all(
    files
      .filter((file) => COMPRESSIBLE_FILE_PATTERN.test(file))
      .map((file) => writeCompressedCopies(path.join(outputDirectory, file))),
  );
}
