import { LANGUAGES, type Language } from '@dove-va/contract/src/language';
import { normalizeText } from '@dove-va/contract/src/normalize-text';
import type { ContentEntry, ContentReader } from '../content-reader';
import type { LocalizedList } from '../fields';
import type { ItemFile } from './item-schema';

type SearchableItem = Pick<ItemFile, 'name' | 'synonyms' | 'keywords'> & {
  cases: { keywords?: LocalizedList }[];
};

export function listTerms(item: SearchableItem, language: Language): string[] {
  const lists = [item.synonyms, item.keywords, ...item.cases.map(({ keywords }) => keywords)];
  return [item.name[language], ...lists.flatMap((list) => list?.[language] ?? [])];
}

/** Reports each term that occurs twice in one language: an exact query must have one answer. */
export function checkDuplicateTerms(reader: ContentReader, items: ContentEntry<ItemFile>[]): void {
  for (const language of LANGUAGES) {
    const fileByTerm = new Map<string, string>();
    for (const { file, value } of items) {
      for (const term of listTerms(value, language)) {
        const normalizedTerm = normalizeText(term);
        const otherFile = fileByTerm.get(normalizedTerm);
        if (otherFile)
          reader.reportFault(file, `${language} term "${term}" is also in ${otherFile}`);
        else fileByTerm.set(normalizedTerm, file);
      }
    }
  }
}
