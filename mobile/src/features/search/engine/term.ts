import type { CatalogueItem } from '@dove-va/content/src/items/item-schema';
import type { StreamId } from '@dove-va/content/src/streams/stream-id';
import type { Language } from '@dove-va/contract/src/language';
import { isPreposition, type Lexicon } from './lexicon';

/** Where a term stands in the catalogue. */
export interface TermSource {
  item: CatalogueItem;
  /** The case that the term selects; null for a term of the whole item. */
  caseIndex: number | null;
  isName: boolean;
}

/** A name, synonym or keyword. */
export interface Term extends TermSource {
  /** Normalized. */
  text: string;
  language: Language;
  streamId: StreamId;
  /** The noun that says what the thing is: "tappo" in "tappo del latte", "cap" in "milk cap". */
  head: string;
  /** Excludes function words. */
  wordCount: number;
  /** "mercurio" in "termometro senza mercurio". */
  negatedWord: string | undefined;
}

/** Returns the stream of the case at `caseIndex`, or of the first case if that is null. */
export function getCaseStreamId({ cases }: CatalogueItem, caseIndex: number | null): StreamId {
  return (cases[caseIndex ?? 0] ?? cases[0]).streamId;
}

export function parseTerm(
  text: string,
  { item, caseIndex, isName }: TermSource,
  language: Language,
  lexicon: Lexicon,
): Term {
  let head = '';
  let isHeadFinal = false;
  let wordCount = 0;
  let negatedWord: string | undefined;
  let isNegated = false;
  text.split(' ').forEach((word) => {
    const functionClass = lexicon.functionWords.get(word);
    if (functionClass) {
      isNegated ||= functionClass === 'negation';
      isHeadFinal ||= head !== '' && isPreposition(functionClass);
      return;
    }
    wordCount++;
    if (isNegated) {
      negatedWord = word;
      isNegated = false;
    } else if (!isHeadFinal) {
      head = word;
      isHeadFinal = language === 'it';
    }
  });
  const streamId = getCaseStreamId(item, caseIndex);
  return { item, caseIndex, isName, text, language, streamId, head, wordCount, negatedWord };
}
