import { KERBSIDE_STREAM_IDS } from '@dove-va/content/src/streams/stream-id';
import fc from 'fast-check';
import {
  createEntry,
  entriesArbitrary,
  PROPERTY_OPTIONS,
} from '../../../../../test/support/ama-calendar-samples';
import { createDraft, parseDraft } from './draft';

function parseWithSharedTime(changes) {
  const draft = createDraft(KERBSIDE_STREAM_IDS, [createEntry('paper', [2], '21:00')]);
  return parseDraft({ ...draft, sharedTime: { ...draft.sharedTime, ...changes } });
}

describe('calendar draft', () => {
  it('starts with no day and no time', () => {
    const draft = createDraft(KERBSIDE_STREAM_IDS, []);
    expect(draft.rows.flatMap(({ weekdays }) => weekdays)).toEqual([]);
    expect(draft.sharedTime).toMatchObject({ from: null, until: null });
  });

  it('returns the entries that it was created from', () => {
    const property = fc.property(entriesArbitrary, (entries) => {
      const result = parseDraft(createDraft(KERBSIDE_STREAM_IDS, entries));
      expect(new Set(result.entries)).toEqual(new Set(entries));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('keeps both times of a stream that has two', () => {
    const entries = [createEntry('paper', [1], '07:00'), createEntry('paper', [4], '21:00')];
    expect(parseDraft(createDraft(KERBSIDE_STREAM_IDS, entries))).toEqual({ entries });
  });

  it.each([
    [{ until: null }, 'missing-time'],
    [{ kind: 'window' }, 'missing-time'],
    [{ kind: 'window', from: '21:00' }, 'empty-window'],
  ])('rejects the time %j', (changes, fault) => {
    expect(parseWithSharedTime(changes)).toEqual({ fault });
  });

  it('ignores the start time of a deadline', () => {
    expect(parseWithSharedTime({ from: '19:00' }).entries[0].from).toBeNull();
  });

  it('never moves a morning deadline to the day before', () => {
    const { entries } = parseWithSharedTime({ until: '06:30', isEveningBefore: true });
    expect(entries[0].isEveningBefore).toBe(false);
  });
});
