import { startTestBasemap } from './test-basemap';
import { createTestDeployment, type TestDeployment } from './test-deployment';
import { writeTestExtract } from './test-extract';
import type { Environment } from './test-process';

interface TestServerOptions {
  /** Overrides settings, for example WEB_DIR, PORT or BASEMAP. */
  environment?: Environment;
  /** A production build to run in place of the TypeScript source. */
  distDirectory?: string;
  /** Starts the server as it is before any import. */
  skipImport?: boolean;
}

/**
 * Runs the real server in a child process on a free loopback port, with a database of its own, the
 * test extract imported and the stand-in basemap. `stop()` removes all of it.
 */
export async function startTestServer(options: TestServerOptions = {}) {
  const basemap = await startTestBasemap();
  let deployment: TestDeployment | undefined;

  async function stop(): Promise<void> {
    await deployment?.destroy();
    await basemap.stop();
  }

  try {
    deployment = await createTestDeployment({
      environment: { BASEMAP: basemap.tileJsonUrl, ...options.environment },
      distDirectory: options.distDirectory,
    });
    await writeTestExtract(deployment.extractFile);
    if (!options.skipImport) await deployment.runImport();
    const instance = await deployment.startInstance();
    return { url: instance.url, instance, deployment, basemap, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
