import type { StreamId } from '@dove-va/content/src/streams/stream-id';
import { StyleSheet, View } from 'react-native';
import { useMessages } from '../../../i18n/language-context';
import { openPath } from '../../../navigation/open-path';
import { useNow } from '../../../services/use-now';
import { useStoredState } from '../../../storage/use-stored-state';
import { Card, Divider } from '../../../ui/card';
import { Icon } from '../../../ui/icon';
import { Text } from '../../../ui/text';
import { spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { BinShape } from '../../streams/bin-shape';
import { useStreamAppearance } from '../../streams/use-stream-appearance';
import { calendarMessages } from '../calendar-messages';
import { calendarStore } from '../calendar-store';
import { describePutOut } from '../calendar-text';
import { useTextContext } from '../use-text-context';
import { listNextOut } from './put-outs';

function SmallBin({ streamId }: { streamId: StreamId }) {
  const { color, icon } = useStreamAppearance(streamId);
  return (
    <View>
      <BinShape streamId={streamId} lidHeight={5} padding={spacing.sm}>
        <Icon glyph={icon} colourHex={color} size={22} />
      </BinShape>
    </View>
  );
}

/** Renders nothing without an own calendar. */
export function NextOutPanel({ variant }: { variant: 'title' | 'heading' }) {
  const [{ ownEntries }] = useStoredState(calendarStore);
  const messages = useMessages(calendarMessages);
  const context = useTextContext();
  const [nextPutOut, ...laterPutOuts] = listNextOut(ownEntries, useNow());
  if (!nextPutOut) return null;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text variant="captionStrong" colour="textMuted" style={styles.label}>
          {messages.nextOut}
        </Text>
        {nextPutOut.streamIds.map((streamId) => (
          <SmallBin key={streamId} streamId={streamId} />
        ))}
      </View>
      <Text variant={variant}>{describePutOut(nextPutOut, context)}</Text>
      {laterPutOuts.length > 0 && <Divider />}
      {laterPutOuts.map((putOut, index) => (
        <Text key={index}>{describePutOut(putOut, context)}</Text>
      ))}
    </Card>
  );
}

/** "Next out" on the Search screen, as a link to Calendar. */
export function NextOutCard() {
  const [{ ownEntries }] = useStoredState(calendarStore);
  if (ownEntries.length === 0) return null;
  return (
    <Touchable role="link" onPress={() => openPath('/calendar')}>
      <NextOutPanel variant="heading" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: spacing.xs },
  label: { flexGrow: 1, flexShrink: 1 },
});
