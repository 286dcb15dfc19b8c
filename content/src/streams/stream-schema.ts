import { POINT_STREAMS } from '@dove-va/contract/src/point-stream';
import * as z from 'zod';
import { localizedTextSchema, sourceIdsSchema } from '../fields';
import { STREAM_IDS } from './stream-id';

export const streamIdSchema = z.enum(STREAM_IDS);

const streamSummaryFields = {
  name: localizedTextSchema,
  colourHex: z.string().regex(/^#[0-9A-F]{6}$/),
  /** The bin or place, in a few words. */
  destination: localizedTextSchema,
};

export const streamSchema = z.strictObject({
  ...streamSummaryFields,
  id: streamIdSchema,
  needsCentre: z.boolean(),
  centreQuery: z.enum(POINT_STREAMS).nullable(),
});

export const streamDetailSchema = z.strictObject({
  /** The last step of every item in the stream. */
  finalStep: localizedTextSchema,
  oldColourNote: localizedTextSchema.optional(),
  /** What works besides the finder's points. */
  alternatives: localizedTextSchema.optional(),
  accepts: z.array(localizedTextSchema).min(1),
  rejects: z.array(localizedTextSchema).min(1),
  sources: sourceIdsSchema,
});

export const streamFileSchema = streamDetailSchema.extend(streamSummaryFields);

export type WasteStream = z.infer<typeof streamSchema>;
export type StreamDetail = z.infer<typeof streamDetailSchema>;
