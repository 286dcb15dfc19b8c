import * as z from 'zod';
import type { StoreDefinition } from '../../../storage/store-registry';

const originChoiceSchema = z.object({
  /** True when the resident chose `manualOrigin` over the device's position. */
  prefersAddress: z.boolean().catch(false),
});

export const originChoiceStore: StoreDefinition<z.infer<typeof originChoiceSchema>> = {
  key: 'dove-va/origin-choice',
  version: 1,
  schema: originChoiceSchema,
};
