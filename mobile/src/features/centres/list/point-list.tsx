import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMessages } from '../../../i18n/language-context';
import { KEYBOARD_SCROLL_PROPS } from '../../../navigation/screen';
import { Divider } from '../../../ui/card';
import { Spinner } from '../../../ui/spinner';
import { spacing } from '../../../ui/theme';
import type { ListedPoint } from '../points/nearby-points';
import { AlternativesNote } from './alternatives-note';
import { FinderControls } from './finder-controls';
import { listMessages } from './list-messages';
import { NoPoints } from './no-points';
import { PointRow } from './point-row';
import type { Finder } from './use-finder';

/** Mounts all 20 rows, so that the keyboard and screen readers reach them in order. */
const DRAW_DISTANCE = 4_000;

export function PointList({ finder }: { finder: Finder }) {
  const { stream, rows, isLoading } = finder;
  const messages = useMessages(listMessages);
  const listRef = useRef<FlashListRef<ListedPoint>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [stream]);

  return (
    <FlashList
      {...KEYBOARD_SCROLL_PROPS}
      ref={listRef}
      data={rows}
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item, index }) => (
        <>
          <Divider />
          <PointRow {...item} pinNumber={index + 1} />
        </>
      )}
      ListHeaderComponent={<FinderControls finder={finder} />}
      ListFooterComponent={
        isLoading ? (
          <Spinner label={messages.loading} />
        ) : (
          <View style={styles.footer}>
            {rows.length === 0 && <NoPoints finder={finder} />}
            {!finder.hasOnlyUnconfirmedPoints && <AlternativesNote stream={stream} />}
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
});
