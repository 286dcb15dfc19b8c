import type { CatalogueCase, CatalogueItem } from '@dove-va/content/src/items/item-schema';
import { normalizeText } from '@dove-va/contract/src/normalize-text';

/** A link names a case by its condition: an index could select another case after an update. */
export function getCaseSlug(itemCase: CatalogueCase | undefined): string | undefined {
  return itemCase?.when && normalizeText(itemCase.when.en).replaceAll(' ', '-');
}

export function getItemPath(item: CatalogueItem, caseIndex: number | null = null): string {
  const caseSlug = caseIndex === null ? undefined : getCaseSlug(item.cases[caseIndex]);
  return caseSlug ? `/item/${item.id}?case=${caseSlug}` : `/item/${item.id}`;
}

/** Returns the index of the case that `caseSlug` names, or 0 if it names none. */
export function findCaseIndex(item: CatalogueItem, caseSlug: string | undefined): number {
  return Math.max(
    0,
    item.cases.findIndex((itemCase) => getCaseSlug(itemCase) === caseSlug),
  );
}
