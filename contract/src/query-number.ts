import * as z from 'zod';

const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/**
 * Wraps `schema` for a query-string parameter. Only decimal notation is converted:
 * `z.coerce.number()` would read an empty string as 0.
 */
export function createQueryNumberSchema(schema: z.ZodNumber) {
  return z.preprocess(
    (value) => (typeof value === 'string' && DECIMAL_PATTERN.test(value) ? Number(value) : value),
    schema,
  );
}
