import { isKerbsideStream, type StreamId } from '@dove-va/content/src/streams/stream-id';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../ui/theme';
import { useStreamAppearance } from './use-stream-appearance';

interface BinShapeProps {
  streamId: StreamId;
  lidHeight: number;
  padding: number;
  children: ReactNode;
}

/** A panel in the stream's colour. A kerbside stream's panel has a lid and a handle. */
export function BinShape({ streamId, lidHeight, padding, children }: BinShapeProps) {
  const { backgroundColor } = useStreamAppearance(streamId);
  if (!isKerbsideStream(streamId)) {
    return <View style={[styles.body, { backgroundColor, padding }]}>{children}</View>;
  }
  return (
    <View style={styles.bin}>
      <View style={[styles.lid, styles.handle, { backgroundColor, height: lidHeight / 2 }]} />
      <View style={[styles.lid, { backgroundColor, height: lidHeight }]} />
      <View
        style={[
          styles.body,
          styles.bodyUnderLid,
          { backgroundColor, padding, marginHorizontal: lidHeight / 2 },
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bin: { flexGrow: 1 },
  lid: { borderRadius: 2, borderTopLeftRadius: radii.surface, borderTopRightRadius: radii.surface },
  handle: { alignSelf: 'center', width: '24%', marginBottom: -1, borderRadius: 0 },
  body: { flexGrow: 1, gap: spacing.xs, borderRadius: radii.surface },
  bodyUnderLid: { marginTop: 3, borderTopLeftRadius: 2, borderTopRightRadius: 2 },
});
