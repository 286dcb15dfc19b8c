import type { StreamId } from '@dove-va/content/src/streams/stream-id';
import { findNumberForms } from './inflections';
import { findTerm, findTermsWithWord, type LanguageIndex } from './search-index';
import type { Term } from './term';

const DANGEROUS_STREAMS = new Set<StreamId>([
  'hazardous',
  'medicines',
  'batteries',
  'ask-ama',
  'back-to-seller',
]);
const MIN_DANGEROUS_TERM_SHARE = 0.3;

export function isDangerousStream(streamId: StreamId): boolean {
  return DANGEROUS_STREAMS.has(streamId);
}

/** Returns the stream of the item that `word` names by itself, if there is one. */
export function findOwnStream(word: string, index: LanguageIndex): StreamId | undefined {
  const [text = ''] = findNumberForms(word, index.language, index.termSources);
  return findTerm(text, index)?.streamId;
}

/** Returns true if every term with the head of `term` has its stream, so the head has one sense. */
export function hasUnambiguousHead({ head, streamId }: Term, index: LanguageIndex): boolean {
  return findNumberForms(head, index.language, index.termWords).every((form) =>
    findTermsWithWord(form, index).every(
      (term) => term.head !== form || term.streamId === streamId,
    ),
  );
}

/** Returns true if `word` names a dangerous item, or else often occurs in the terms of one. */
export function isDangerousWord(word: string, index: LanguageIndex): boolean {
  const ownStreamId = findOwnStream(word, index);
  if (ownStreamId) return isDangerousStream(ownStreamId);
  const terms = findNumberForms(word, index.language, index.termWords).flatMap((form) =>
    findTermsWithWord(form, index),
  );
  const dangerousCount = terms.filter((term) => isDangerousStream(term.streamId)).length;
  return dangerousCount > 0 && dangerousCount >= terms.length * MIN_DANGEROUS_TERM_SHARE;
}
