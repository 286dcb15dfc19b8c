import { DISTRICT_COUNT } from '@dove-va/contract/src/district';
import * as z from 'zod';
import {
  districtIdSchema,
  idSchema,
  localizedTextSchema,
  sourceIdsSchema,
  textSchema,
} from '../fields';
import { KERBSIDE_STREAM_IDS } from '../streams/stream-id';
import { streamIdSchema } from '../streams/stream-schema';
import { isMorningRange } from './schedule-time';

export const COLLECTION_SERVICES = ['street-bins', 'door-to-door'] as const;

export const clockTimeSchema = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'expected a time from 00:00 to 23:59');

export const scheduleEntrySchema = z
  .strictObject({
    streamId: z.enum(KERBSIDE_STREAM_IDS),
    /** Collection days: 1 is Monday and 7 is Sunday. */
    weekdays: z
      .array(z.number().int().min(1).max(7))
      .min(1)
      .refine((weekdays) => new Set(weekdays).size === weekdays.length, 'a weekday is repeated'),
    /** The start of a window; null when `until` is a deadline. */
    from: clockTimeSchema.nullable().default(null),
    until: clockTimeSchema,
    /** The times apply to the day before each of `weekdays`. */
    isEveningBefore: z.boolean().default(false),
  })
  .refine(({ from, until }) => from !== until, '"from" must differ from "until"')
  .refine(
    (entry) => !(entry.isEveningBefore && isMorningRange(entry)),
    '"isEveningBefore" requires a deadline or window start of 12:00 or later',
  );

export const scheduleFileSchema = z.strictObject({
  districtId: districtIdSchema,
  /** The entries of `door-to-door` are put-out times; those of `street-bins` are emptying times. */
  service: z.enum(COLLECTION_SERVICES),
  /** The streets or neighbourhoods that the source covers. */
  area: z.array(textSchema).min(1),
  reliability: z.enum(['surveyed', 'single-address', 'second-hand']),
  /** The id of a dated source. */
  source: idSchema,
  note: localizedTextSchema.optional(),
  entries: z.array(scheduleEntrySchema).min(1),
});

export const citywideSchema = z.strictObject({
  /** AMA's page on which residents look up their own address. */
  lookupUrl: z.url({ protocol: /^https$/ }),
  /** The rows of the week grid, in display order, with the service that needs no calendar. */
  rows: z.array(
    z.strictObject({
      streamId: streamIdSchema,
      method: z.enum(['street-bin', 'street-bell', 'on-request']),
    }),
  ),
  sources: sourceIdsSchema,
});

export const districtFileSchema = z.strictObject({
  name: textSchema,
  neighbourhoods: z.array(textSchema),
  sources: sourceIdsSchema,
});

export const calendarContentSchema = z.strictObject({
  districts: z.array(districtFileSchema.extend({ id: districtIdSchema })).length(DISTRICT_COUNT),
  citywide: citywideSchema,
  schedules: z.array(scheduleFileSchema.extend({ id: idSchema })),
});

export type CalendarContent = z.infer<typeof calendarContentSchema>;
export type District = CalendarContent['districts'][number];
export type Schedule = CalendarContent['schedules'][number];
export type ScheduleEntry = z.infer<typeof scheduleEntrySchema>;
export type CitywideRow = CalendarContent['citywide']['rows'][number];
export type CollectionService = Schedule['service'];
