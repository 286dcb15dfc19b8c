import { LANGUAGES } from '@dove-va/contract/src/language';
import type { ContentEntry, ContentReader } from '../content-reader';
import type { LocalizedText } from '../fields';
import { FIELD_SEPARATOR, ITEM_SEPARATOR, TERM_SEPARATOR } from '../search/packed-catalogue';
import type { Basis } from '../sources/source-schema';
import type { StreamId } from '../streams/stream-id';
import { listTerms } from './check-duplicate-terms';
import type { ItemFile } from './item-schema';

/** A result row shows the first step on one line. */
const MAX_FIRST_STEP_LENGTH = 48;
const HOME_PICKUP_STREAMS: StreamId[] = ['bulky', 'electricals'];
const SEPARATORS = [TERM_SEPARATOR, FIELD_SEPARATOR, ITEM_SEPARATOR];

export interface ItemReferences {
  sources: object;
  principles: object;
  qualifiers: object;
  parts: object;
  phrases: Record<string, LocalizedText>;
}

function filterIds(values: unknown[]): string[] {
  return values.filter((value) => typeof value === 'string');
}

export function checkBasis(
  reader: ContentReader,
  file: string,
  basis: Basis,
  { sources, principles }: Pick<ItemReferences, 'sources' | 'principles'>,
): void {
  if ('source' in basis) reader.checkReferences(file, 'source', [basis.source], sources);
  else reader.checkReferences(file, 'principle', [basis.principle], principles);
}

/** Reports each term or condition that contains a separator of the packed catalogue. */
function checkSeparators(reader: ContentReader, file: string, item: ItemFile): void {
  for (const language of LANGUAGES) {
    const conditions = item.cases.flatMap(({ when }) => when?.[language] ?? []);
    for (const text of [...listTerms(item, language), ...conditions]) {
      const separator = SEPARATORS.find((character) => text.includes(character));
      if (separator)
        reader.reportFault(file, `${language} text "${text}" must not contain "${separator}"`);
    }
  }
}

/** Reports the reserved characters, broken references and inconsistent cases of one item. */
export function checkItem(
  reader: ContentReader,
  { file, value: item }: ContentEntry<ItemFile>,
  references: ItemReferences,
): void {
  checkSeparators(reader, file, item);
  reader.checkReferences(file, 'part', filterIds(item.parts), references.parts);
  reader.checkReferences(file, 'phrase', filterIds(item.warnings), references.phrases);
  for (const part of item.parts) {
    if (typeof part !== 'string') checkBasis(reader, file, part.basis, references);
  }

  item.cases.forEach(({ when, qualifiers = [], streamId, steps, homePickup, basis }, index) => {
    const reportCaseFault = (message: string) =>
      reader.reportFault(file, `cases.${index}: ${message}`);
    reader.checkReferences(file, 'phrase', filterIds(steps), references.phrases);
    reader.checkReferences(file, 'qualifier', qualifiers, references.qualifiers);
    checkBasis(reader, file, basis, references);

    if (item.cases.length > 1 && !when) reportCaseFault('"when" is required with several cases');
    if (item.cases.length === 1 && when) reportCaseFault('"when" requires a second case');
    if (homePickup && !HOME_PICKUP_STREAMS.includes(streamId)) {
      reportCaseFault(`homePickup is not available for stream "${streamId}"`);
    }
    const firstStep = typeof steps[0] === 'string' ? references.phrases[steps[0]] : steps[0];
    for (const language of LANGUAGES) {
      if (firstStep && firstStep[language].length > MAX_FIRST_STEP_LENGTH) {
        reportCaseFault(
          `first step "${firstStep[language]}" exceeds ${MAX_FIRST_STEP_LENGTH} characters`,
        );
      }
    }
  });
}
