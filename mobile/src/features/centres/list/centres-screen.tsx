import List from '@lucide/icons/icons/list';
import MapIcon from '@lucide/icons/icons/map';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { commonMessages } from '../../../i18n/common-messages';
import { useMessages } from '../../../i18n/language-context';
import { KEYBOARD_SCROLL_PROPS, Screen, screenStyles } from '../../../navigation/screen';
import { Icon } from '../../../ui/icon';
import { Text } from '../../../ui/text';
import { MIN_TOUCH_SIZE, spacing, useIsWideLayout } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { SplitLayout } from '../../map/split-layout';
import { FinderControls } from './finder-controls';
import { listMessages } from './list-messages';
import { PointList } from './point-list';
import { PointsMap } from './points-map';
import { StreamFilter } from './stream-filter';
import { useFinder } from './use-finder';
import { useResetStackOnFocus } from './use-reset-stack-on-focus';

/** The toggle shares the header's single line with the title. */
const TOGGLE_MAX_FONT_SCALE = 1.2;

function MapToggle({ isMapShown, onPress }: { isMapShown: boolean; onPress: () => void }) {
  const messages = useMessages(listMessages);
  return (
    <Touchable role="button" onPress={onPress} style={styles.toggle}>
      <View style={styles.toggleIcon}>
        <Icon glyph={isMapShown ? List : MapIcon} colour="accent" />
      </View>
      <Text variant="bodyStrong" colour="accent" maxFontSizeMultiplier={TOGGLE_MAX_FONT_SCALE}>
        {isMapShown ? messages.showList : messages.showMap}
      </Text>
    </Touchable>
  );
}

export function CentresScreen() {
  useResetStackOnFocus();
  const finder = useFinder();
  const { centresTab } = useMessages(commonMessages);
  const isWide = useIsWideLayout();
  const [isMapShown, setIsMapShown] = useState(false);
  // With no pin to draw, the list's explanation takes the map's place.
  const isEmpty = !finder.isLoading && finder.rows.length === 0;

  const toggle = <MapToggle isMapShown={isMapShown} onPress={() => setIsMapShown(!isMapShown)} />;
  return (
    <Screen
      title={centresTab}
      actions={!isWide && toggle}
      isTabRoot
      isFullWidth
      isScrollable={false}
    >
      <StreamFilter value={finder.stream} onChange={finder.selectStream} />
      {isMapShown && !isWide && !isEmpty ? (
        <View style={screenStyles.fill}>
          <ScrollView {...KEYBOARD_SCROLL_PROPS} style={styles.mapControls}>
            <FinderControls finder={finder} />
          </ScrollView>
          <PointsMap finder={finder} />
        </View>
      ) : (
        <SplitLayout map={<PointsMap finder={finder} />}>
          <PointList finder={finder} />
        </SplitLayout>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // A label that does not fit wraps out of view and leaves the icon.
  toggle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    height: MIN_TOUCH_SIZE,
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
  },
  toggleIcon: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  mapControls: { flexGrow: 0, maxHeight: '50%' },
});
