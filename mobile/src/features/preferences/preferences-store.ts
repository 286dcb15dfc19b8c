import { LANGUAGES } from '@dove-va/contract/src/language';
import { DISTRICT_COUNT } from '@dove-va/contract/src/district';
import { TRAVEL_MODES } from '@dove-va/contract/src/travel-mode';
import * as z from 'zod/v3';
import type { StoreDefinition } from '../../storage/store-registry';

const manualOriginSchema = z.object({
  label: z.string(),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

const preferencesSchema = z.object({
  favouriteDistrictId: z.number().int().min(1).max(DISTRICT_COUNT).nullable().catch(null),
  travelMode: z.enum(TRAVEL_MODES).catch('drive'),
  manualOrigin: manualOriginSchema.nullable().catch(null),
  /** Null follows the device. */
  language: z.enum(LANGUAGES).nullable().catch(null),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const preferencesStore: StoreDefinition<Preferences> = {
  key: 'dove-va/preferences',
  version: 1,
  schema: preferencesSchema,
};
