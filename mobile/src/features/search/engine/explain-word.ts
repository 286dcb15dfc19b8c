import type { StreamId } from '@dove-va/content/src/streams/stream-id';
import { normalizeText } from '@dove-va/contract/src/normalize-text';
import { listOwnForms, type Candidate } from './find-candidates';
import type { Qualifier } from './lexicon';
import type { QueryWord } from './parse-query';
import { Points } from './points';
import type { LanguageIndex, Term } from './search-index';

const DANGEROUS_STREAMS = new Set<StreamId>([
  'hazardous',
  'medicines',
  'batteries',
  'ask-ama',
  'back-to-seller',
]);
/** A word is dangerous if at least this share of the terms that have it lead to such a stream. */
const MIN_DANGEROUS_SHARE = 0.3;

/** What the catalogue says about a query word, whatever the candidate. */
export interface WordProfile {
  word: QueryWord;
  /** The word's bit in a candidate's masks. */
  bit: number;
  /** The stream of the item that the word names by itself. */
  ownStreamId: StreamId | undefined;
  isDangerous: boolean;
}

export function isDangerousStream(streamId: StreamId): boolean {
  return DANGEROUS_STREAMS.has(streamId);
}

export function profileWord(word: QueryWord, wordIndex: number, index: LanguageIndex): WordProfile {
  const forms = word.role === 'noun' ? listOwnForms(word, index) : [];
  const ownStreamId = forms.map((form) => index.termsByText.get(form)).find(Boolean)?.streamId;
  const streamIds = ownStreamId
    ? [ownStreamId]
    : forms.flatMap((form) => index.postings.get(form) ?? []).map((term) => term.streamId);
  const dangerousCount = streamIds.filter(isDangerousStream).length;
  const isDangerous =
    dangerousCount > 0 && dangerousCount >= streamIds.length * MIN_DANGEROUS_SHARE;
  return { word, bit: 1 << wordIndex, ownStreamId, isDangerous };
}

/** Returns true if the item is a product with a case for its empty container, such as bleach. */
export function hasContainerCase({ item }: Term): boolean {
  return item.cases.some(({ qualifiers }) => qualifiers?.includes('empty'));
}

/** Returns the qualifiers in the item's name that belong to the group of `qualifier`. */
function listNameQualifiers(
  { item }: Term,
  { group }: Qualifier,
  index: LanguageIndex,
): Qualifier[] {
  return normalizeText(item.name[index.language])
    .split(' ')
    .flatMap((word) => index.lexicon.qualifiers.get(word) ?? [])
    .filter((qualifier) => qualifier.group === group);
}

function explainQualifier(
  qualifier: Qualifier,
  isInItem: boolean,
  term: Term,
  streamId: StreamId,
  index: LanguageIndex,
): number | null {
  const nameQualifiers = listNameQualifiers(term, qualifier, index);
  if (nameQualifiers.some(({ id, broader }) => qualifier.id === id || qualifier.id === broader)) {
    return Points.itemWord;
  }
  if (qualifier.excludedStreams?.includes(streamId)) return null;
  if (isInItem) return Points.compatibleWord + 1;
  return nameQualifiers.length > 0 ? null : Points.compatibleWord;
}

/** Returns true if the word only says what a part belongs to, or what a harmless pack held. */
function isOwnerOrContents({ word, isDangerous }: WordProfile, candidate: Candidate): boolean {
  const { headWord, matchedWordCount, term } = candidate;
  if (!headWord?.isHead || !word.isKnown || matchedWordCount < term.wordCount) return false;
  return headWord.isPart || (headWord.isContainer && !isDangerous);
}

/**
 * Returns the points for a query word that neither the candidate's term nor its selected case
 * has, or null if the word is unexplained. `streamId` is the answer that the result would give.
 */
export function explainWord(
  profile: WordProfile,
  candidate: Candidate,
  streamId: StreamId,
  index: LanguageIndex,
): number | null {
  const { word, bit, ownStreamId, isDangerous } = profile;
  const { term, headWord, itemMask } = candidate;
  const isInItem = (itemMask & bit) !== 0;

  if (word.role === 'neutral') return 0;
  if (word.qualifier) return explainQualifier(word.qualifier, isInItem, term, streamId, index);
  if (isInItem || (word.isContainer && hasContainerCase(term))) return Points.itemWord;
  if (ownStreamId === streamId || isOwnerOrContents(profile, candidate))
    return Points.compatibleWord;

  const isOtherListEntry =
    word.isHead && word.position === 'subject' && word.entryIndex !== headWord?.entryIndex;
  const isExample = word.position === 'aside' && !word.isHead;
  const isSafeToIgnore = !isDangerous || isDangerousStream(streamId);
  return (isOtherListEntry || isExample) && isSafeToIgnore ? 0 : null;
}
