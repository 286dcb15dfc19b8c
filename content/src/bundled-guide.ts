import guideJson from '../generated/guide.json';
import type { Guide } from './bundle-schema';

/** Written by `npm run content`, which validates it against the schema. */
export const bundledGuide = guideJson as unknown as Guide;
