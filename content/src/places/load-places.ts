import { normalizeText } from '@dove-va/contract/src/normalize-text';
import type { ContentReader } from '../content-reader';
import { placeSchema, type ContentPlace } from './place-schema';

/** Reads `places/`, and reports each name or alias that is used twice. */
export function loadPlaces(reader: ContentReader): ContentPlace[] {
  const idByName = new Map<string, string>();
  return reader.readTables('places', placeSchema).map(({ id, file, value }) => {
    for (const name of [value.name, ...value.aliases]) {
      const normalizedName = normalizeText(name);
      const otherId = idByName.get(normalizedName);
      if (otherId) reader.reportFault(file, `${id}: name "${name}" is also used by ${otherId}`);
      idByName.set(normalizedName, id);
    }
    return value;
  });
}
