import type { StreamId } from '@dove-va/content/src/streams/stream-id';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { radii, spacing } from '../../ui/theme';
import { useStreamAppearance } from './use-stream-appearance';

export const StreamBadge = memo(function StreamBadge({ streamId }: { streamId: StreamId }) {
  const { name, backgroundColor, color, icon } = useStreamAppearance(streamId);
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Icon glyph={icon} colourHex={color} size={16} />
      <Text variant="captionStrong" style={[styles.name, { color }]}>
        {name}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.badge,
  },
  name: { flexShrink: 1 },
});
