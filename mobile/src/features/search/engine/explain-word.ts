import type { StreamId } from '@dove-va/content/src/streams/stream-id';
import { normalizeText } from '@dove-va/contract/src/normalize-text';
import { hasItemWord, type Candidate } from './candidate';
import { findQualifiers, type Lexicon, type Qualifier } from './lexicon';
import type { QueryWord } from './parse-query';
import { Points } from './points';
import type { Term } from './term';
import { isDangerousStream } from './word-streams';

/** A candidate with the stream that it would show. */
export interface Answer {
  candidate: Candidate;
  streamId: StreamId;
}

function joinNameAndTerm({ item, language, text }: Term): string {
  return `${normalizeText(item.name[language])} ${text}`;
}

function dependsOnMaterial({ item }: Term, { qualifiersById }: Lexicon): boolean {
  return item.cases.every(({ qualifiers }) =>
    qualifiers?.some((id) => qualifiersById.get(id)?.group === 'material'),
  );
}

function explainQualifier(
  word: QueryWord,
  qualifier: Qualifier,
  { candidate, streamId }: Answer,
  lexicon: Lexicon,
): number | null {
  const statedQualifiers = findQualifiers(joinNameAndTerm(candidate.term), lexicon).filter(
    ({ group }) => group === qualifier.group,
  );
  if (statedQualifiers.some(({ id, broader }) => qualifier.id === id || qualifier.id === broader)) {
    return Points.itemWord;
  }
  if (qualifier.excludedStreams?.includes(streamId)) return null;
  const hasRival =
    statedQualifiers.length > 0 ||
    (qualifier.group === 'material' && dependsOnMaterial(candidate.term, lexicon));
  const isContradicted = hasRival && !hasItemWord(candidate, word);
  return isContradicted ? null : Points.compatibleWord;
}

/** Returns true if `word` says only what a pack held or what a part belonged to. */
function isHarmlessComplement(word: QueryWord, head: QueryWord): boolean {
  if (!word.isKnown || !head.nounClass || head.nounClass === 'shape') return false;
  if (word.entryIndex !== head.entryIndex && word.position === 'subject') return false;
  // Any cap is a cap, but a box may still hold fireworks and a camper's battery is not a torch's.
  return !word.isDangerous || (head.nounClass === 'part' && !head.isDangerous);
}

/** Returns true if `word` is dangerous and `streamId` is not meant for dangerous waste. */
export function isDangerIgnored(word: QueryWord, streamId: StreamId): boolean {
  return word.isDangerous && !isDangerousStream(streamId);
}

function explainNoun(word: QueryWord, { candidate, streamId }: Answer): number | null {
  const { headWord } = candidate;
  if (hasItemWord(candidate, word)) return Points.itemWord;
  // "torta di mele": both words lead to the same stream.
  if (word.ownStreamId === streamId) return Points.compatibleWord;
  if (headWord?.isHead && isHarmlessComplement(word, headWord)) return Points.compatibleWord;

  const isOtherListEntry =
    word.isHead && word.position === 'subject' && word.entryIndex !== headWord?.entryIndex;
  const isExample = word.position === 'aside' && !word.isHead;
  return (isOtherListEntry || isExample) && !isDangerIgnored(word, streamId) ? 0 : null;
}

/**
 * Returns the points for a query word that neither the term nor the selected case of `answer` has,
 * or null if the word is unexplained.
 */
export function explainWord(word: QueryWord, answer: Answer, lexicon: Lexicon): number | null {
  if (word.qualifier) return explainQualifier(word, word.qualifier, answer, lexicon);
  if (word.role === 'noun') return explainNoun(word, answer);
  const isDenied =
    word.isNegated && joinNameAndTerm(answer.candidate.term).split(' ').includes(word.text);
  return isDenied ? null : 0;
}
