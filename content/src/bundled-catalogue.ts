import catalogueJson from '../generated/catalogue.json';
import type { Catalogue } from './bundle-schema';
import type { PackedCatalogue } from './search/packed-catalogue';
import { unpackCatalogue } from './search/unpack-catalogue';

/** Written by `npm run content`, which validates it against the schema. */
export const bundledCatalogue: Catalogue = unpackCatalogue(
  catalogueJson as unknown as PackedCatalogue,
);
