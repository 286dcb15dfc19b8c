import Maximize2 from '@lucide/icons/icons/maximize-2';
import Minimize2 from '@lucide/icons/icons/minimize-2';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useMessages } from '../../i18n/language-context';
import { IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import type { MapContent } from './map-content';
import { mapMessages } from './map-messages';
import { StreetMap } from './street-map';

const PREVIEW_HEIGHT = 240;
const ENLARGED_WINDOW_FRACTION = 0.6;

/** A map inside a scrolling page. It takes drags only once it is enlarged. */
export function InlineMap(content: MapContent) {
  const messages = useMessages(mapMessages);
  const windowHeight = useWindowDimensions().height;
  const [isEnlarged, setIsEnlarged] = useState(false);
  const enlargedHeight = Math.max(PREVIEW_HEIGHT, windowHeight * ENLARGED_WINDOW_FRACTION);
  return (
    <Card style={[styles.frame, { minHeight: isEnlarged ? enlargedHeight : PREVIEW_HEIGHT }]}>
      <StreetMap
        {...content}
        isInteractive={isEnlarged}
        action={
          <IconButton
            label={isEnlarged ? messages.shrink : messages.enlarge}
            icon={isEnlarged ? Minimize2 : Maximize2}
            onPress={() => setIsEnlarged(!isEnlarged)}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({ frame: { padding: 0, overflow: 'hidden' } });
