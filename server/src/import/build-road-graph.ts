import { execFile } from 'node:child_process';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import type { RoadGraphTile } from '../map-data/map-data';
import { createValhallaConfig } from '../routing/valhalla';

/** Each thread holds a whole tile in memory, so this bounds the peak on a machine with many cores. */
const BUILD_THREAD_COUNT = 2;

const runProgram = promisify(execFile);

/**
 * The builder is run directly, because the package's `valhalla` command exits with status 0 when
 * a signal kills it.
 */
async function findBuilder(): Promise<string> {
  const packageDirectory = path.dirname(require.resolve('@valhallajs/valhallajs'));
  const command = path.join(packageDirectory, 'bin', 'valhalla-cli.js');
  const { stdout } = await runProgram(process.execPath, [command, 'print_bin_path']);
  return path.join(stdout.trim(), 'valhalla_build_tiles');
}

async function runBuilder(configFile: string, roadsFile: string): Promise<void> {
  const options = ['--config', configFile, '--concurrency', String(BUILD_THREAD_COUNT)];
  const build = runProgram(await findBuilder(), [...options, roadsFile]);
  const stopBuilder = () => build.child.kill('SIGKILL');
  process.once('exit', stopBuilder);
  try {
    await build;
  } catch (cause) {
    throw new Error('Valhalla could not build the road graph', { cause });
  } finally {
    process.off('exit', stopBuilder);
  }
}

/** Builds Valhalla's graph of `roadsFile` under `workDirectory`, and returns its files. */
export async function buildRoadGraph(
  roadsFile: string,
  workDirectory: string,
): Promise<RoadGraphTile[]> {
  const tileDirectory = path.join(workDirectory, 'road-graph');
  const configFile = path.join(workDirectory, 'valhalla.json');
  await mkdir(tileDirectory);
  await writeFile(configFile, JSON.stringify(createValhallaConfig(tileDirectory)));
  await runBuilder(configFile, roadsFile);

  const files = await readdir(tileDirectory, { recursive: true });
  const tilePaths = files.filter((file) => file.endsWith('.gph'));
  if (tilePaths.length === 0) throw new Error('Valhalla found no routable road in the extract');
  return Promise.all(
    tilePaths.map(async (tilePath) => ({
      path: tilePath,
      data: await readFile(path.join(tileDirectory, tilePath)),
    })),
  );
}
