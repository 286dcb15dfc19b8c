import type { StreamId } from '@dove-va/content/src/streams/stream-id';
import { hasTermWord, isTermComplete, type Candidate } from './candidate';
import type { Lexicon } from './lexicon';
import type { QueryWord } from './parse-query';
import { hasQualifier } from './parse-words';
import { findEmptyCase } from './select-case';
import { isDangerousStream } from './word-streams';

/** Waste that people measure by the sack. */
const BULK_STREAMS = new Set<StreamId>(['rubble', 'garden', 'clothes', 'paper', 'batteries']);

/** Returns the container that only measures the candidate: "sacchi" in "sacchi di calcinacci". */
export function findUnitWord(
  candidate: Candidate,
  extraWords: QueryWord[],
  { bulkContainers }: Lexicon,
): QueryWord | undefined {
  const { term, headWord } = candidate;
  if (!BULK_STREAMS.has(term.streamId) || !isTermComplete(candidate)) return undefined;
  const isMeasured =
    headWord?.position === 'complement' && !headWord.isPurpose && !headWord.qualifier;
  if (!isMeasured || hasQualifier(extraWords, 'empty')) return undefined;
  return extraWords.find((word) => word.isHead && bulkContainers.has(word.text));
}

/**
 * Returns the container in "flacone di acetone" if the candidate, its contents, decides the
 * answer: the contents are dangerous, are still there, or have a case for their empty container.
 */
export function findContainerWord(
  candidate: Candidate,
  extraWords: QueryWord[],
): QueryWord | undefined {
  const { term, headWord } = candidate;
  if (!isTermComplete(candidate) || headWord?.nounClass === 'container' || headWord?.qualifier)
    return undefined;
  const isFull = hasQualifier(extraWords, 'full');
  const leavesResidue = isDangerousStream(term.streamId) && term.streamId !== 'batteries';
  if (!isFull && !leavesResidue && findEmptyCase(term.item) === null) return undefined;
  return extraWords.find(
    ({ isHead, nounClass }) =>
      isHead && (nounClass === 'container' || (nounClass === 'outerPack' && isFull)),
  );
}

/** Returns true for the term "vasetto dello yogurt" and the query "yogurt vuoto". */
export function isEmptiedPack(
  candidate: Candidate,
  words: QueryWord[],
  { nounClasses }: Lexicon,
): boolean {
  const { term, matchedWordCount } = candidate;
  return (
    nounClasses.get(term.head) === 'container' &&
    matchedWordCount === term.wordCount - 1 &&
    hasQualifier(words, 'empty') &&
    words.some(
      (word) =>
        word.isHead &&
        (word.ownStreamId === 'organic' || word.ownStreamId === 'oil') &&
        hasTermWord(candidate, word),
    )
  );
}
