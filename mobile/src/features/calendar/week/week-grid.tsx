import type { ScheduleEntry } from '@dove-va/content/src/calendar/calendar-schema';
import { listPutOutWeekdays } from '@dove-va/content/src/calendar/schedule-time';
import type { StreamId } from '@dove-va/content/src/streams/stream-id';
import { StyleSheet, View } from 'react-native';
import { useLanguage, useLocale, useMessages } from '../../../i18n/language-context';
import { openPath } from '../../../navigation/open-path';
import { Card, Divider } from '../../../ui/card';
import { Text, type TextProps } from '../../../ui/text';
import { spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { StreamBadge } from '../../streams/stream-badge';
import { capitalizeText, formatPutOutTime, formatTimeRange, formatWeekday } from '../calendar-text';
import { DayCells, WeekdayHeader, WholeWeekBar } from './day-cells';
import { weekMessages } from './week-messages';
import type { WeekRow } from './week-rows';

function RowTitle({ streamId, ...textProps }: TextProps & { streamId: StreamId }) {
  return (
    <View style={styles.title}>
      <StreamBadge streamId={streamId} />
      <Text variant="caption" {...textProps} style={[styles.detail, textProps.style]} />
    </View>
  );
}

function EntryRow({ entry, isEmptying }: { entry: ScheduleEntry; isEmptying: boolean }) {
  const messages = useMessages(weekMessages);
  const locale = useLocale();
  const time = capitalizeText(formatPutOutTime(entry, useLanguage()));
  const putOutText = entry.isEveningBefore ? messages.forNextDay(time) : time;
  const weekdays = listPutOutWeekdays(entry);
  const weekdayNames = weekdays.map((weekday) => formatWeekday(weekday, locale, 'long'));
  return (
    <View style={styles.row}>
      <RowTitle streamId={entry.streamId} variant="captionStrong">
        {isEmptying ? messages.emptied(formatTimeRange(entry)) : putOutText}
      </RowTitle>
      <View accessible role="img" aria-label={weekdayNames.join(', ')}>
        <DayCells streamId={entry.streamId} weekdays={weekdays} isEmptying={isEmptying} />
      </View>
    </View>
  );
}

function GridRow({ row }: { row: WeekRow }) {
  const { methods } = useMessages(weekMessages);
  switch (row.method) {
    case 'put-out':
    case 'emptying':
      return <EntryRow entry={row.entry} isEmptying={row.method === 'emptying'} />;
    case 'on-request':
      return (
        <Touchable role="link" onPress={() => openPath('/info/home-pickup')} style={styles.row}>
          <RowTitle streamId={row.streamId} colour="accent" style={styles.link}>
            {methods[row.method]}
          </RowTitle>
        </Touchable>
      );
    case 'street-bin':
    case 'street-bell':
    case 'unknown':
      return (
        <View style={styles.row}>
          <RowTitle streamId={row.streamId}>{methods[row.method]}</RowTitle>
          {row.method !== 'unknown' && <WholeWeekBar streamId={row.streamId} />}
        </View>
      );
  }
}

/** Screen readers get a list named `label`; each item gives a stream, its time and its days. */
export function WeekGrid({ label, rows }: { label: string; rows: WeekRow[] }) {
  return (
    <Card style={styles.card}>
      <WeekdayHeader />
      <View role="list" aria-label={label}>
        {rows.map((row, index) => (
          <View key={index} role="listitem">
            <Divider />
            <GridRow row={row} />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  row: { padding: spacing.md, gap: spacing.sm },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  detail: { flexShrink: 1 },
  link: { textDecorationLine: 'underline' },
});
