import { isKerbsideStream, type StreamId } from '@dove-va/content/src/streams/stream-id';
import { normalizeText } from '@dove-va/contract/src/normalize-text';
import { hasItemWord, isTermComplete, type Candidate } from './candidate';
import { isParticiple } from './inflections';
import { findQualifiers, type Lexicon, type Qualifier } from './lexicon';
import type { QueryWord } from './parse-query';
import { Score } from './score';
import type { LanguageIndex } from './search-index';
import type { Term } from './term';
import { hasUnambiguousHead, isDangerousStream } from './word-streams';

/** A candidate with the stream that it would show. */
export interface Answer {
  candidate: Candidate;
  streamId: StreamId;
  /** True if the query says that the thing is empty. */
  isEmpty: boolean;
}

function joinNameAndTerm({ item, language, text }: Term): string {
  return `${normalizeText(item.name[language])} ${text}`;
}

function dependsOnMaterial({ item }: Term, { qualifiersById }: Lexicon): boolean {
  return item.cases.every(({ qualifiers }) =>
    qualifiers?.some((id) => qualifiersById.get(id)?.group === 'material'),
  );
}

function scoreQualifier(
  word: QueryWord,
  qualifier: Qualifier,
  { candidate, streamId }: Answer,
  lexicon: Lexicon,
): number | null {
  const statedQualifiers = findQualifiers(joinNameAndTerm(candidate.term), lexicon).filter(
    ({ group }) => group === qualifier.group,
  );
  if (statedQualifiers.some(({ id, broader }) => qualifier.id === id || qualifier.id === broader)) {
    return Score.itemWord;
  }
  if (qualifier.excludedStreams?.includes(streamId)) return null;
  const hasOtherQualifier =
    statedQualifiers.length > 0 ||
    (qualifier.group === 'material' && dependsOnMaterial(candidate.term, lexicon));
  const isContradicted = hasOtherQualifier && !hasItemWord(candidate, word);
  return isContradicted ? null : Score.compatibleWord;
}

/** Returns true if `word` says only what a pack held or what a part belonged to. */
function isHarmlessComplement(word: QueryWord, head: QueryWord): boolean {
  if (!word.isKnown || !head.nounClass || head.nounClass === 'shape') return false;
  if (word.entryIndex !== head.entryIndex && word.position === 'subject') return false;
  // Any cap is a cap, but a box may still hold fireworks and a camper's battery is not a torch's.
  return !word.isDangerous || (head.nounClass === 'part' && !head.isDangerous);
}

/** Returns true if `word` is dangerous and `streamId` is not meant for dangerous waste. */
function isDangerIgnored(word: QueryWord, streamId: StreamId): boolean {
  return word.isDangerous && !isDangerousStream(streamId);
}

/**
 * Returns true if the query has the whole term and `word` adds a detail that cannot change the
 * stream: "stendino per biancheria", "ferro da stiro che perde acqua", "divano sfondato".
 */
function isHarmlessDetail(
  word: QueryWord,
  { candidate, streamId }: Answer,
  index: LanguageIndex,
): boolean {
  const { term, headWord } = candidate;
  if (!headWord?.isHead || !isTermComplete(candidate)) return false;
  if (word.isHead || word.isContents || isDangerIgnored(word, streamId)) return false;
  // An unknown word may imply a battery or a chemical, which a kerbside bin must not receive.
  if (!word.isKnown && isKerbsideStream(streamId)) return false;
  if (word.position === 'clause') {
    // The clause may describe a battery or leftover contents in words that the vocabulary lacks.
    return (
      !isKerbsideStream(streamId) ||
      term.item.cases.every((itemCase) => isKerbsideStream(itemCase.streamId))
    );
  }
  if (!word.isKnown) return isParticiple(word.text, index.language);

  const isComplement = word.isPurpose || (word.isNonWaste && word.position !== 'subject');
  // A dangerous thing stays so under any modifier but a harmless item: "estintore giocattolo".
  const staysDangerous = isDangerousStream(streamId) && (word.isDangerous || !word.ownStreamId);
  if (!isComplement && !staysDangerous) return false;
  return term.wordCount > 1 || hasUnambiguousHead(term, index);
}

function scoreNoun(word: QueryWord, answer: Answer, index: LanguageIndex): number | null {
  const { candidate, streamId } = answer;
  const { headWord } = candidate;
  if (hasItemWord(candidate, word)) return Score.itemWord;
  // "torta di mele": both words lead to the same stream.
  if (word.ownStreamId === streamId) return Score.compatibleWord;
  if (headWord?.isHead && isHarmlessComplement(word, headWord)) return Score.compatibleWord;

  if (isHarmlessDetail(word, answer, index)) return 0;

  const isOtherListEntry =
    word.isHead && word.position === 'subject' && word.entryIndex !== headWord?.entryIndex;
  const isExample = word.position === 'parenthesis' && !word.isHead;
  return (isOtherListEntry || isExample) && !isDangerIgnored(word, streamId) ? 0 : null;
}

/**
 * Returns the score for a query word that neither the term nor the selected case of `answer` has,
 * or null if the word is unexplained.
 */
export function scoreExtraWord(
  word: QueryWord,
  answer: Answer,
  index: LanguageIndex,
): number | null {
  if (word.qualifier) return scoreQualifier(word, word.qualifier, answer, index.lexicon);
  if (word.role === 'noun') return scoreNoun(word, answer, index);
  const isDenied =
    word.isNegated && joinNameAndTerm(answer.candidate.term).split(' ').includes(word.text);
  return isDenied ? null : 0;
}

/** Returns the penalty, zero or negative, for leaving `word` unexplained. */
export function scoreUnexplainedWord(
  word: QueryWord,
  { candidate, streamId, isEmpty }: Answer,
): number {
  if (!isDangerIgnored(word, streamId)) return word.qualifier ? Score.conflict : 0;
  // "scatola dei petardi" and "car sponge" are accessories, but "scatola di petardi" may be full.
  const isAccessory = word.isPurpose
    ? candidate.headWord?.nounClass !== 'container'
    : word.position === 'subject' && word.ownStreamId === 'ask-ama';
  const isUnsafe = word.ownStreamId && isKerbsideStream(streamId) && !isAccessory && !isEmpty;
  return isUnsafe ? Score.unsafeStream : Score.conflict;
}
