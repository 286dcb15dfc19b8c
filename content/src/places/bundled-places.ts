import placesJson from '../../generated/places.json';
import type { ContentPlace } from './place-schema';

/** Written by `npm run content`, which validates it against the schema. */
export const bundledPlaces = placesJson as unknown as ContentPlace[];
