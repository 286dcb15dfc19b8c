import { DISTRICT_COUNT } from '@dove-va/contract/src/district';
import { formatError } from '@dove-va/server/src/error-message';
import { createAmaClient, type AmaClient } from './ama-client';
import { createReplyCache } from './reply-cache';
import type { AddressSample } from './sample-addresses';
import { surveyAddress, type Observation } from './survey-address';
import { readSurveyContent, saveObservations } from './survey-content';

const MAX_CONSECUTIVE_FAILURES = 3;

type Report = (line: string) => void;

interface SurveyOptions {
  amaUrl: string;
  contentDirectory: string;
  cacheDirectory: string;
  intervalMs: number;
  /** `YYYY-MM-DD` in Rome. */
  today: string;
  report: Report;
}

async function collectObservations(client: AmaClient, samples: AddressSample[], report: Report) {
  const observations: Observation[] = [];
  const warnings = new Set<string>();
  let completedCount = 0;
  let consecutiveFailureCount = 0;
  for (const [index, sample] of samples.entries()) {
    const prefix = `${index + 1}/${samples.length} ${sample.street}`;
    try {
      const results = await surveyAddress(client, sample, (warning) => warnings.add(warning));
      observations.push(...results);
      completedCount++;
      consecutiveFailureCount = 0;
      report(`${prefix}: ${results.map(({ service }) => service).join(', ') || 'no calendar'}`);
    } catch (error) {
      report(`${prefix}: failed: ${formatError(error)}`);
      if (++consecutiveFailureCount === MAX_CONSECUTIVE_FAILURES) break;
    }
  }
  return { observations, warnings, completedCount };
}

/** Asks AMA about `samples` and saves its calendars. Rejects, after saving, if any request failed. */
export async function runSurvey(samples: AddressSample[], options: SurveyOptions): Promise<void> {
  const { contentDirectory, report } = options;
  // Fails on faulty content before the first request.
  readSurveyContent(contentDirectory);
  const cache = createReplyCache(options.cacheDirectory, options.today);
  const client = createAmaClient(cache, options);
  const { observations, warnings, completedCount } = await collectObservations(
    client,
    samples,
    report,
  );

  const calendars = saveObservations(contentDirectory, observations);
  const districtCount = new Set(calendars.map(({ districtId }) => districtId)).size;
  for (const warning of warnings) report(`Warning: ${warning}`);
  report(
    `Surveyed calendars: ${calendars.length}, in ${districtCount} of ${DISTRICT_COUNT} districts`,
  );
  if (completedCount < samples.length) {
    throw new Error(
      `Surveyed ${completedCount} of ${samples.length} addresses; run again to resume`,
    );
  }
  cache.clearReplies();
  report('Review the changes, then run npm run content:release to publish them');
}
