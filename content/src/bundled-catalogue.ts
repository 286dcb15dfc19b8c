import catalogueJson from '../generated/catalogue.json';
import type { Catalogue } from './bundle-schema';

/** Written by `npm run content`, which validates it against the schema. */
export const bundledCatalogue = catalogueJson as unknown as Catalogue;
