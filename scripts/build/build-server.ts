import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import serverManifest from '@dove-va/server/package.json';
import { build } from 'esbuild';
import * as z from 'zod';
import rootManifest from '../../package.json';
import { REPOSITORY_DIRECTORY } from '../expo-cli';

const lockFileSchema = z.object({
  packages: z.record(z.string(), z.object({ version: z.string().optional() })),
});

/**
 * Returns the npm packages that stay outside the bundle, at their locked versions. A package that
 * npm installed under server/ is bundled, because dist/ would resolve the root's other version.
 */
async function readExternalDependencies() {
  const lockFile = await readFile(path.join(REPOSITORY_DIRECTORY, 'package-lock.json'), 'utf8');
  const { packages } = lockFileSchema.parse(JSON.parse(lockFile));
  const names = Object.keys(serverManifest.dependencies).filter(
    (name) => !name.startsWith('@dove-va/') && !packages[`server/node_modules/${name}`],
  );
  return Object.fromEntries(names.map((name) => [name, packages[`node_modules/${name}`]?.version]));
}

/** Bundles the server with its workspaces and content, and writes a package.json for the rest. */
export async function buildServer(outputDirectory: string): Promise<void> {
  const dependencies = await readExternalDependencies();
  await build({
    absWorkingDir: REPOSITORY_DIRECTORY,
    entryPoints: ['server/src/main.ts', 'server/src/import-command.ts'],
    outdir: outputDirectory,
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
  });
  const { name, version, engines } = rootManifest;
  const scripts = { start: 'node main.js', import: 'node import-command.js' };
  const manifest = { name, version, private: true, engines, scripts, dependencies };
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
}
