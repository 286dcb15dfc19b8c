import * as z from 'zod';

export const errorResponseSchema = z.object({
  /** Stable machine-readable cause, for example `invalid_request` or `no_road_nearby`. */
  code: z.string(),
  message: z.string(),
  /** Dotted path of the request field at fault. */
  field: z.string().optional(),
});

export type ErrorResponse = z.infer<typeof errorResponseSchema>;
