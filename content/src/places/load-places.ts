import { coordinatesSchema } from '@dove-va/contract/src/coordinates';
import type { ContentReader } from '../content-reader';
import { textSchema } from '../fields';

export function loadPlaces(reader: ContentReader) {
  return reader
    .readTables('places', coordinatesSchema.extend({ name: textSchema }))
    .map(({ value }) => value);
}
