import { computeMinimumDistanceM } from './locate-street';
import type { NameMatch } from './match-names';
import type { Entry } from './merge-entries';

/** Matches that cost this much more than the best are noise, such as typos of an exact name. */
export const MAX_COST_SPREAD = 1;
/** The largest difference in cost that importance can outweigh. */
const IMPORTANCE_WEIGHT = 0.4;
const MAX_LOCALITY_DISTANCE_M = 2500;
const DISTANT_LOCALITY_COST = 1;
const NUMBERED_PLACE_COST = 0.9;

/** Returns the cost of a house number or locality that does not suit the matched entry. */
function computeContextCost({ entry, context }: NameMatch<Entry>): number {
  const { houseNumber, locality } = context;
  const numberCost = houseNumber && entry.kind === 'place' ? NUMBERED_PLACE_COST : 0;
  if (!locality) return numberCost;
  const points =
    entry.kind === 'place'
      ? [entry.place]
      : entry.street.sections.flatMap((section) => section.points);
  if (computeMinimumDistanceM(points, locality.positions) <= MAX_LOCALITY_DISTANCE_M) {
    return numberCost;
  }
  // The start of a distant locality's name is more likely another town: Prato, Prato Fiorito.
  return locality.isComplete ? numberCost + DISTANT_LOCALITY_COST : Infinity;
}

/** Lower is better. An exact name counts as much as the highest importance. */
function computeRank({ entry, cost, isExactName }: NameMatch<Entry>): number {
  return cost - (entry.importance + (isExactName ? 1 : 0)) * IMPORTANCE_WEIGHT;
}

/** Returns the plausible `matches`, best first, with one for each street or place. */
export function rankMatches(matches: NameMatch<Entry>[]): NameMatch<Entry>[] {
  const minCost = Math.min(...matches.map(({ cost }) => cost));
  const costedMatches = matches
    // An unfinished locality is too weak a clue to promote a worse name.
    .filter(({ cost, context }) => context.locality?.isComplete !== false || cost === minCost)
    .filter(({ cost }) => cost <= minCost + MAX_COST_SPREAD)
    .map((match) => ({ ...match, cost: match.cost + computeContextCost(match) }))
    .filter(({ cost }) => cost < Infinity)
    .sort((first, second) => computeRank(first) - computeRank(second));
  const maxCost = Math.min(...costedMatches.map(({ cost }) => cost)) + MAX_COST_SPREAD;

  const matchByTarget = new Map<object, NameMatch<Entry>>();
  for (const match of costedMatches) {
    const target = match.entry.kind === 'place' ? match.entry.place : match.entry.street;
    if (match.cost <= maxCost && !matchByTarget.has(target)) matchByTarget.set(target, match);
  }
  return [...matchByTarget.values()];
}
