import path from 'node:path';
import { parseArgs } from 'node:util';
import { getLocalDatabaseUrl } from '@dove-va/server/src/database/local-database';
import { openDatabase } from '@dove-va/server/src/database/open-database';
import { exitWithError } from '@dove-va/server/src/error-message';
import { parseSettings } from '@dove-va/server/src/settings';
import { DateTime } from 'luxon';
import * as z from 'zod';
import { runSurvey } from './survey/run-survey';
import { sampleAddresses } from './survey/sample-addresses';

const REQUEST_INTERVAL_MS = 1000;

const optionsSchema = z.object({
  AMA_URL: z.url({ protocol: /^https?$/ }).default('https://www.amaroma.it/api/v0'),
  samples: z.coerce.number().int().min(1).max(200).default(20),
  content: z.string().default(path.join(__dirname, '../content')),
});

async function loadAddresses(databaseUrl: string) {
  const database = await openDatabase(databaseUrl);
  try {
    return {
      houseNumbers: await database.selectFrom('houseNumbers').selectAll().execute(),
      streetSegments: await database.selectFrom('streetSegments').selectAll().execute(),
    };
  } finally {
    await database.destroy();
  }
}

async function runSurveyCommand(): Promise<void> {
  const { values } = parseArgs({
    options: { samples: { type: 'string' }, content: { type: 'string' } },
  });
  const options = optionsSchema.safeParse({ ...values, AMA_URL: process.env.AMA_URL || undefined });
  if (options.error) throw new Error(z.prettifyError(options.error));
  const { databaseUrl, dataDirectory } = parseSettings({
    DATABASE_URL: process.env.DATABASE_URL || getLocalDatabaseUrl(),
    DATA_DIR: process.env.DATA_DIR,
  });

  const samples = sampleAddresses(await loadAddresses(databaseUrl), options.data.samples);
  if (samples.length === 0) throw new Error('The database has no addresses: run npm run import');
  await runSurvey(samples, {
    amaUrl: options.data.AMA_URL,
    contentDirectory: path.resolve(options.data.content),
    cacheDirectory: path.join(dataDirectory, 'survey'),
    intervalMs: REQUEST_INTERVAL_MS,
    today: DateTime.now().setZone('Europe/Rome').toFormat('yyyy-MM-dd'),
    report: console.log,
  });
}

runSurveyCommand().catch(exitWithError);
