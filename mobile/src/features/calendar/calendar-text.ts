import type { Catalogue } from '@dove-va/content/src/bundle-schema';
import {
  EVENING_START_MINUTE,
  getFirstMinute,
  isMorningRange,
  type TimeRange,
} from '@dove-va/content/src/calendar/schedule-time';
import type { Language } from '@dove-va/contract/src/language';
import { DateTime } from 'luxon';
import { defineMessages } from '../../i18n/define-messages';
import type { PutOut, PutOutGroup } from './next-out/put-outs';

const putOutMessages = defineMessages({
  en: {
    now: 'Now',
    today: { morning: 'This morning', afternoon: 'Today', evening: 'Tonight' },
    tomorrow: { morning: 'Tomorrow morning', afternoon: 'Tomorrow', evening: 'Tomorrow evening' },
    deadline: (until: string) => `out by ${until}`,
    window: (range: string) => `out ${range}`,
  },
  it: {
    now: 'Adesso',
    today: { morning: 'Stamattina', afternoon: 'Oggi', evening: 'Stasera' },
    tomorrow: { morning: 'Domattina', afternoon: 'Domani', evening: 'Domani sera' },
    deadline: (until) => `fuori entro le ${until}`,
    window: (range) => `fuori ${range}`,
  },
});

export interface TextContext {
  language: Language;
  /** BCP 47 tag for weekday names. */
  locale: string;
  streams: Catalogue['streams'];
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatWeekday(
  weekday: number,
  locale: string,
  length: 'long' | 'short' | 'narrow',
) {
  // 1 January 2024 was a Monday.
  return DateTime.utc(2024, 1, weekday, { locale }).toLocaleString({ weekday: length });
}

/** Returns "20:00–06:00" for a window and "21:00" for a deadline. */
export function formatTimeRange({ from, until }: TimeRange): string {
  const end = until === '00:00' ? '24:00' : until;
  return from === null ? end : `${from}–${end}`;
}

/** Returns, for example, "out by 21:00". */
export function formatPutOutTime(range: TimeRange, language: Language): string {
  const { deadline, window } = putOutMessages[language];
  return (range.from === null ? deadline : window)(formatTimeRange(range));
}

function getPartOfDay(range: TimeRange) {
  if (isMorningRange(range)) return 'morning';
  return getFirstMinute(range) < EVENING_START_MINUTE ? 'afternoon' : 'evening';
}

function formatSentence(dayLabel: string, group: PutOutGroup, { language, streams }: TextContext) {
  const names = group.streamIds.map((streamId) => streams[streamId].name[language].toLowerCase());
  return `${dayLabel}: ${names.join(' + ')}, ${formatPutOutTime(group, language)}`;
}

/** Returns, for example, "Tonight: organic, out by 21:00". */
export function describeGroup(group: PutOutGroup, day: 'today' | 'tomorrow', context: TextContext) {
  return formatSentence(putOutMessages[context.language][day][getPartOfDay(group)], group, context);
}

export function describePutOut(putOut: PutOut, context: TextContext): string {
  const { day, dayOffset } = putOut;
  if (dayOffset < 0) {
    return formatSentence(putOutMessages[context.language].now, { ...putOut, from: null }, context);
  }
  if (dayOffset <= 1) return describeGroup(putOut, dayOffset === 0 ? 'today' : 'tomorrow', context);

  // A week from today, the weekday alone would read as today.
  const dateFormat = dayOffset === 7 ? ({ day: 'numeric', month: 'long' } as const) : {};
  const dayLabel = day.setLocale(context.locale).toLocaleString({ weekday: 'long', ...dateFormat });
  return formatSentence(capitalizeText(dayLabel), putOut, context);
}
