import type { Schedule } from '@dove-va/content/src/calendar/calendar-schema';
import { isKerbsideStream } from '@dove-va/content/src/streams/stream-id';
import { useState } from 'react';
import * as z from 'zod';
import { useGuide } from '../../../content/use-content';
import { filterValidRecords } from '../../../storage/filter-valid-records';
import type { StoreDefinition } from '../../../storage/store-registry';
import { useStoredState } from '../../../storage/use-stored-state';
import { calendarStore } from '../calendar-store';
import { createDraft, draftSchema, type Draft } from './draft';

const storedDraftSchema = z.object({ templateId: z.string().nullable(), draft: draftSchema });

const draftsStateSchema = z.object({
  drafts: z
    .array(z.unknown())
    .catch([])
    .transform((records) => filterValidRecords(records, storedDraftSchema)),
});

/** Unsaved edits survive what no dialog can intercept: the browser's Back button and an app exit. */
export const calendarDraftsStore: StoreDefinition<z.infer<typeof draftsStateSchema>> = {
  key: 'dove-va/calendar-drafts',
  version: 1,
  schema: draftsStateSchema,
};

/** Holds the edits to a copy of `template`, or to the own calendar when it is undefined. */
export function useDraft(template: Schedule | undefined) {
  const { rows } = useGuide().calendar.citywide;
  const [{ ownEntries }] = useStoredState(calendarStore);
  const [{ drafts }, setDrafts] = useStoredState(calendarDraftsStore);
  const templateId = template?.id ?? null;
  const storedDraft = drafts.find((record) => record.templateId === templateId)?.draft;
  const otherDrafts = drafts.filter((record) => record.templateId !== templateId);
  const [wasRestored] = useState(storedDraft !== undefined);

  const streamIds = rows.map(({ streamId }) => streamId).filter(isKerbsideStream);
  const initialDraft = createDraft(streamIds, template?.entries ?? ownEntries);

  function setDraft(draft: Draft) {
    const isUnchanged = JSON.stringify(draft) === JSON.stringify(initialDraft);
    setDrafts({ drafts: isUnchanged ? otherDrafts : [...otherDrafts, { templateId, draft }] });
  }

  return {
    draft: storedDraft ?? initialDraft,
    hasChanges: storedDraft !== undefined,
    wasRestored,
    setDraft,
    discardDraft: () => setDraft(initialDraft),
    clearDrafts: () => setDrafts({ drafts: [] }),
  };
}
