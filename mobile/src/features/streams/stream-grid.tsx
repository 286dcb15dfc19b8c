import {
  isKerbsideStream,
  KERBSIDE_STREAM_IDS,
  STREAM_IDS,
  type StreamId,
} from '@dove-va/content/src/streams/stream-id';
import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useMessages } from '../../i18n/language-context';
import { Section } from '../../ui/section';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { radii, spacing, useColours } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { BinShape } from './bin-shape';
import { streamMessages } from './stream-messages';
import { useStreamAppearance } from './use-stream-appearance';

/** At the default text size; larger text gives fewer tiles per row. */
const BIN_TILE_WIDTH = 90;
const DROP_OFF_TILE_WIDTH = 150;
const DROP_OFF_STREAM_IDS = STREAM_IDS.filter((streamId) => !isKerbsideStream(streamId));

function BinTile({ streamId }: { streamId: StreamId }) {
  const { name, color, icon } = useStreamAppearance(streamId);
  const flexBasis = BIN_TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <Touchable
      role="link"
      onPress={() => router.push(`/stream/${streamId}`)}
      style={[styles.binTile, { flexBasis }]}
    >
      <BinShape streamId={streamId} lidHeight={8} padding={spacing.md}>
        <Icon glyph={icon} colourHex={color} size={26} />
        <Text variant="captionStrong" style={{ color }}>
          {name}
        </Text>
      </BinShape>
    </Touchable>
  );
}

function DropOffTile({ streamId }: { streamId: StreamId }) {
  const { name, backgroundColor, color, icon } = useStreamAppearance(streamId);
  const { surface, border } = useColours();
  const flexBasis = DROP_OFF_TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <Touchable
      role="link"
      onPress={() => router.push(`/stream/${streamId}`)}
      style={[styles.dropOffTile, { flexBasis, backgroundColor: surface, borderColor: border }]}
    >
      <View style={[styles.dropOffIcon, { backgroundColor }]}>
        <Icon glyph={icon} colourHex={color} size={20} />
      </View>
      <Text variant="captionStrong" style={styles.dropOffName}>
        {name}
      </Text>
    </Touchable>
  );
}

export function StreamGrid() {
  const messages = useMessages(streamMessages);
  return (
    <>
      <Section title={messages.bins}>
        <View style={styles.grid}>
          {KERBSIDE_STREAM_IDS.map((streamId) => (
            <BinTile key={streamId} streamId={streamId} />
          ))}
        </View>
      </Section>
      <Section title={messages.dropOffs}>
        <View style={styles.grid}>
          {DROP_OFF_STREAM_IDS.map((streamId) => (
            <DropOffTile key={streamId} streamId={streamId} />
          ))}
        </View>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  binTile: { flexGrow: 1, minWidth: '30%', maxWidth: '100%' },
  dropOffTile: {
    flexGrow: 1,
    minWidth: '48%',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.surface,
    borderWidth: 1,
  },
  dropOffIcon: { padding: 6, borderRadius: radii.badge },
  dropOffName: { flexShrink: 1, minWidth: 0 },
});
