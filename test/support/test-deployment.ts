import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createTestDatabase } from './test-database';
import {
  IMPORT_ENTRY_FILE,
  SERVER_ENTRY_FILE,
  startNodeProcess,
  startServerProcess,
  type Environment,
} from './test-process';

export interface DeploymentOptions {
  /** Settings for every process. BASEMAP is required, so that none uses the public default. */
  environment: Environment & { BASEMAP: string };
  /** A production build to run in place of the TypeScript source. */
  distDirectory?: string;
}

/** Creates a database and a temporary directory on which servers and imports can be started. */
export async function createTestDeployment({ environment, distDirectory }: DeploymentOptions) {
  const database = await createTestDatabase();
  const directory = await mkdtemp(path.join(tmpdir(), 'dove-va-test-'));
  const extractFile = path.join(directory, 'extract.osm.pbf');
  const serverFile = distDirectory ? path.join(distDirectory, 'main.js') : SERVER_ENTRY_FILE;
  const importFile = distDirectory
    ? path.join(distDirectory, 'import-command.js')
    : IMPORT_ENTRY_FILE;
  const settings = {
    DATABASE_URL: database.url,
    DATA_DIR: path.join(directory, 'data'),
    OSM_SOURCE: extractFile,
    RATE_LIMIT_PER_MINUTE: '100000000',
    TRUST_PROXY: undefined,
    WEB_DIR: undefined,
    ...environment,
  };
  const processes: { stop(): Promise<unknown> }[] = [];

  return {
    database,
    directory,
    /** The value of OSM_SOURCE. The caller writes this file. */
    extractFile,
    settings,
    startImport(source?: string, overrides: Environment = {}) {
      const args = source ? [source] : [];
      const importProcess = startNodeProcess(importFile, { ...settings, ...overrides }, args);
      processes.push(importProcess);
      return importProcess;
    },
    /** Runs an import to its end and returns its output. Throws if it fails. */
    async runImport(source?: string) {
      const { exitCode, output } = await this.startImport(source).waitForExit();
      if (exitCode !== 0) throw new Error(output);
      return output;
    },
    async startInstance(overrides: Environment = {}) {
      const instance = await startServerProcess(serverFile, { ...settings, ...overrides });
      processes.push(instance);
      return instance;
    },
    /** Stops every process, then deletes the database and the directory. */
    async destroy() {
      await Promise.all(processes.map((child) => child.stop()));
      await Promise.all([database.drop(), rm(directory, { recursive: true, force: true })]);
    },
  };
}

export type TestDeployment = Awaited<ReturnType<typeof createTestDeployment>>;
