import type { Schedule } from '@dove-va/content/src/calendar/calendar-schema';
import { useLanguage, useMessages } from '../../../i18n/language-context';
import { Note } from '../../../ui/banner';
import { Text } from '../../../ui/text';
import { SourceLine } from '../../sources/source-line';
import { calendarMessages } from '../calendar-messages';

/** The area, reliability, source and date that accompany a sourced schedule wherever it appears. */
export function ScheduleProvenance({ schedule }: { schedule: Schedule }) {
  const { reliability } = useMessages(calendarMessages);
  const language = useLanguage();
  return (
    <Note tone="warning">
      <Text variant="captionStrong">
        {reliability[schedule.reliability](schedule.area.join(', '))}
      </Text>
      {schedule.note && <Text variant="caption">{schedule.note[language]}</Text>}
      <SourceLine sourceIds={[schedule.source]} />
    </Note>
  );
}
