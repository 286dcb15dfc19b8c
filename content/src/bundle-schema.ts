import * as z from 'zod';
import { articleSchema } from './articles/article-schema';
import { calendarContentSchema } from './calendar/calendar-schema';
import { centreSchema } from './centres/centre-schema';
import { idSchema, localizedTextSchema } from './fields';
import { catalogueItemSchema, itemDetailSchema, MIN_ITEM_COUNT } from './items/item-schema';
import { vocabularySchema } from './search/vocabulary-schema';
import { principleSchema, sourceSchema } from './sources/source-schema';
import { streamDetailSchema, streamIdSchema, streamSchema } from './streams/stream-schema';

/** Increment on any change to these schemas: installed apps ignore a format that they do not know. */
export const CONTENT_FORMAT = 1;

export const releaseSchema = z.strictObject({
  /** A positive integer in decimal notation; a higher one is newer. */
  version: z.string().regex(/^[1-9]\d{0,8}$/),
  publishedAt: z.iso.date(),
});

/** Everything that the first search needs. */
const catalogueSchema = z.strictObject({
  meta: releaseSchema.extend({ itemCount: z.number().int() }),
  streams: z.record(streamIdSchema, streamSchema),
  phrases: z.record(idSchema, localizedTextSchema),
  vocabulary: vocabularySchema,
  items: z.array(catalogueItemSchema).min(MIN_ITEM_COUNT),
});

/** Everything else. The web app loads it on demand. */
const guideSchema = z.strictObject({
  streams: z.record(streamIdSchema, streamDetailSchema),
  items: z.record(idSchema, itemDetailSchema),
  sources: z.record(idSchema, sourceSchema),
  principles: z.record(idSchema, principleSchema),
  articles: z.array(articleSchema),
  centres: z.array(centreSchema),
  calendar: calendarContentSchema,
});

/** Returns whether every item has details for each of its cases, and every phrase id resolves. */
function hasCompleteItems({ catalogue, guide }: { catalogue: Catalogue; guide: Guide }): boolean {
  return catalogue.items.every((item) => {
    const detail = guide.items[item.id];
    if (detail?.cases.length !== item.cases.length) return false;
    const phrases = [
      ...item.cases.map(({ instruction }) => instruction),
      ...detail.cases.flatMap(({ steps }) => steps),
      ...detail.warnings,
    ];
    return phrases.every((phrase) => typeof phrase !== 'string' || phrase in catalogue.phrases);
  });
}

export const contentBundleSchema = z
  .strictObject({
    format: z.literal(CONTENT_FORMAT),
    catalogue: catalogueSchema,
    guide: guideSchema,
  })
  .refine(hasCompleteItems, 'an item lacks its details or one of its phrases');

export type Catalogue = z.infer<typeof catalogueSchema>;
export type Guide = z.infer<typeof guideSchema>;
export type ContentBundle = z.infer<typeof contentBundleSchema>;
