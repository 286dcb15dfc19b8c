import IdCard from '@lucide/icons/icons/id-card';
import ReceiptText from '@lucide/icons/icons/receipt-text';
import Truck from '@lucide/icons/icons/truck';
import { StyleSheet, View } from 'react-native';
import { useMessages } from '../../../i18n/language-context';
import { IconLine } from '../../../ui/icon-line';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { spacing } from '../../../ui/theme';
import { SourceLine } from '../../sources/source-line';
import { StreamBadge } from '../../streams/stream-badge';
import type { PointHours } from '../hours/opening-status';
import { WeekHours } from '../hours/week-hours';
import type { FinderPoint } from '../points/finder-point';
import { detailMessages } from './detail-messages';

const ACCESS_RULES = [
  { icon: IdCard, messageKey: 'bringId' },
  { icon: ReceiptText, messageKey: 'bringBill' },
  { icon: Truck, messageKey: 'bringLimits' },
] as const;

/** The sections below the route: streams, what to bring, hours and sources. */
export function PointFacts({
  point,
  hours,
}: {
  point: FinderPoint;
  hours: PointHours | undefined;
}) {
  const messages = useMessages(detailMessages);
  const isCentre = point.kind === 'centre';
  return (
    <>
      <Section title={messages.accepts}>
        <View style={styles.badges}>
          {point.streams.map((stream) => (
            <StreamBadge key={stream} streamId={stream} />
          ))}
        </View>
        {isCentre && (
          <Text variant="caption" colour="textMuted">
            {messages.acceptsCaveat}
          </Text>
        )}
      </Section>
      {isCentre && (
        <Section title={messages.bring}>
          {ACCESS_RULES.map(({ icon, messageKey }) => (
            <IconLine key={messageKey} icon={icon}>
              <Text>{messages[messageKey]}</Text>
            </IconLine>
          ))}
          <SourceLine sourceIds={['centres-access']} />
        </Section>
      )}
      {hours && (
        <WeekHours schedule={hours.schedule} isUnconfirmed={point.status === 'unconfirmed'} />
      )}
      <SourceLine sourceIds={point.centre?.sources ?? ['openstreetmap']} />
    </>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
