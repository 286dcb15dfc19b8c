import * as z from 'zod';

const fieldSchema = z.string().nullish();

/** One stream on one weekday. */
const rowSchema = z.object({
  MUNICIPIO: fieldSchema,
  DESCR_FRAZIONE: fieldSchema,
  GIORNO_RACCOLTA: fieldSchema,
  GIORNO_ESPOSIZIONE: fieldSchema,
  ORARIO_FINE_ESP: fieldSchema,
  ORA_INIZIO: fieldSchema,
  ORA_FINE: fieldSchema,
});

const rowsSchema = z
  .array(rowSchema)
  .nullish()
  .transform((rows) => rows ?? []);

export const streetReplySchema = z.object({
  result: z.array(z.object({ label: z.string().trim().min(1) })),
});

export const calendarReplySchema = z.object({
  result: z.array(
    z.object({
      RESPONSE: z.array(z.object({ ESITO: fieldSchema })).nullish(),
      PAP: rowsSchema,
      RACC_STRAD_NEW: rowsSchema,
      DUALE_PAP: rowsSchema,
      PAP_DUALE_STRAD: rowsSchema,
      RACC_STRAD: rowsSchema,
    }),
  ),
});

export type AmaRow = z.infer<typeof rowSchema>;
export type CalendarReply = z.infer<typeof calendarReplySchema>;
