import { POINT_STREAMS, type PointStream } from '@dove-va/contract/src/point-stream';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useCatalogue } from '../../../content/use-content';
import { useLanguage, useMessages } from '../../../i18n/language-context';
import { Chip } from '../../../ui/chip';
import { spacing, useIsWideLayout } from '../../../ui/theme';
import { STREAM_ICONS } from '../../streams/stream-icons';
import { listMessages } from './list-messages';

/** Keeps a part of the next chip in view, to show that the row scrolls. */
const SCROLL_MARGIN = 48;

interface StreamFilterProps {
  value: PointStream;
  onChange: (stream: PointStream) => void;
}

export function StreamFilter({ value, onChange }: StreamFilterProps) {
  const { streams } = useCatalogue();
  const language = useLanguage();
  const messages = useMessages(listMessages);
  const isWide = useIsWideLayout();
  const scrollRef = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [rightEdges, setRightEdges] = useState<Partial<Record<PointStream, number>>>({});

  const selectedRightEdge = rightEdges[value];
  useEffect(() => {
    if (!selectedRightEdge || viewportWidth === 0) return;
    const x = Math.max(0, selectedRightEdge + SCROLL_MARGIN - viewportWidth);
    scrollRef.current?.scrollTo({ x });
  }, [selectedRightEdge, viewportWidth]);

  const chips = (
    <View
      role="radiogroup"
      aria-label={messages.streamFilter}
      style={[styles.chips, isWide && styles.wrapped]}
    >
      {POINT_STREAMS.map((stream) => (
        <View
          key={stream}
          onLayout={({ nativeEvent: { layout } }) =>
            setRightEdges((edges) => ({ ...edges, [stream]: layout.x + layout.width }))
          }
        >
          <Chip
            role="radio"
            label={streams[stream].name[language]}
            icon={STREAM_ICONS[stream]}
            isSelected={stream === value}
            onPress={() => onChange(stream)}
          />
        </View>
      ))}
    </View>
  );
  if (isWide) return chips;
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  wrapped: { flexWrap: 'wrap', paddingBottom: spacing.md },
});
