import * as z from 'zod';
import { idSchema, localizedTextSchema, sourceIdsSchema } from '../fields';

export const articleFileSchema = z.strictObject({
  order: z.number().int(),
  title: localizedTextSchema,
  summary: localizedTextSchema,
  /** Markdown: `##` headings, paragraphs, bullet lists, bold text and links. */
  body: localizedTextSchema,
  sources: sourceIdsSchema,
});

export const articleSchema = articleFileSchema.extend({ id: idSchema });

export type Article = z.infer<typeof articleSchema>;
