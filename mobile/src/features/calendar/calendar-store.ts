import {
  clockTimeSchema,
  COLLECTION_SERVICES,
  scheduleEntrySchema,
} from '@dove-va/content/src/calendar/calendar-schema';
import { districtIdSchema } from '@dove-va/content/src/fields';
import * as z from 'zod';
import { filterValidRecords } from '../../storage/filter-valid-records';
import type { StoreDefinition } from '../../storage/store-registry';

const DEFAULT_REMINDER_TIME = '19:00';

export const serviceViewSchema = z.enum(['own', ...COLLECTION_SERVICES]);

const calendarStateSchema = z.object({
  /** "My calendar": the only input of "Next out", reminders and the export. */
  ownEntries: z
    .array(z.unknown())
    .catch([])
    .transform((records) => filterValidRecords(records, scheduleEntrySchema)),
  /** The sourced schedule that `ownEntries` was copied from without a change. */
  originScheduleId: z.string().nullable().catch(null),
  /** The view last chosen on the page of the favourite district. */
  chosenService: z
    .object({ districtId: districtIdSchema, view: serviceViewSchema })
    .nullable()
    .catch(null),
  hasReminders: z.boolean().catch(false),
  reminderTime: clockTimeSchema.catch(DEFAULT_REMINDER_TIME),
});

export type ServiceView = z.infer<typeof serviceViewSchema>;

export const calendarStore: StoreDefinition<z.infer<typeof calendarStateSchema>> = {
  key: 'dove-va/calendar',
  version: 1,
  schema: calendarStateSchema,
};
