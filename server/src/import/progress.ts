import { DISTRICT_NUMERALS } from '@dove-va/contract/src/district';
import type { ScanResult } from './scan-extract';

const PERCENT_STEP = 25;

export type ReportProgress = (line: string) => void;

/** Reports `stage` now, and returns a callback that reports it again at every quarter. */
export function startStage(stage: string, reportProgress: ReportProgress) {
  let reportedPercent = 0;
  reportProgress(stage);
  return (fraction: number): void => {
    const percent = Math.floor((fraction * 100) / PERCENT_STEP) * PERCENT_STEP;
    if (percent <= reportedPercent || percent >= 100) return;
    reportedPercent = percent;
    reportProgress(`${stage}: ${percent}%`);
  };
}

/** Returns the lines that say what an import kept, and what it left out and why. */
export function formatSummary(result: ScanResult): string[] {
  const { points, streetSegments, houseNumbers, places, districtBoundaries } = result;
  const missingNumerals = DISTRICT_NUMERALS.filter(
    (_numeral, index) => !districtBoundaries.some(({ districtId }) => districtId === index + 1),
  );
  return [
    `Imported ${points.length} points, ${streetSegments.length} street segments, ` +
      `${houseNumbers.length} house numbers, ${places.length} places ` +
      `and ${districtBoundaries.length} municipi`,
    ...[...result.exclusionCounts].map(([reason, count]) => `Left out ${count}: ${reason}`),
    ...missingNumerals.map((numeral) => `Left out Municipio ${numeral}: no complete boundary`),
  ];
}
