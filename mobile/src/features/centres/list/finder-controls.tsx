import Check from '@lucide/icons/icons/check';
import Clock from '@lucide/icons/icons/clock';
import { StyleSheet, View } from 'react-native';
import { useMessages } from '../../../i18n/language-context';
import { Chip } from '../../../ui/chip';
import { StatusText } from '../../../ui/status-text';
import { spacing } from '../../../ui/theme';
import { OriginPicker } from '../origin/origin-picker';
import { chooseSearchRadiusM, WIDE_SEARCH_RADIUS_M } from '../points/nearby-points';
import { AlternativesNote } from './alternatives-note';
import { ListCaveats } from './list-caveats';
import { listMessages } from './list-messages';
import { PointsBanner } from './points-banner';
import type { Finder } from './use-finder';

function formatSummary(finder: Finder, messages: typeof listMessages.en): string {
  const { isLoading, origin, points, rows } = finder;
  if (isLoading) return origin ? messages.loading : '';
  if (!origin && points.length === 0) return '';
  const count = messages.pointCount(rows.length);
  if (!origin || rows.length === 0) return count;
  const isWidened = chooseSearchRadiusM(points, origin) === WIDE_SEARCH_RADIUS_M;
  if (isWidened && finder.state.status === 'fresh') return `${count}, ${messages.widened}`;
  return rows.length > 1 ? `${count}, ${messages.nearestFirst}` : count;
}

/** What precedes the points, in the list and on the map: origin, count, filter and caveats. */
export function FinderControls({ finder }: { finder: Finder }) {
  const messages = useMessages(listMessages);
  return (
    <View style={styles.controls}>
      {finder.hasOnlyUnconfirmedPoints && <AlternativesNote stream={finder.stream} />}
      <OriginPicker control={finder.originControl} />
      <PointsBanner finder={finder} />
      <View style={styles.summaryRow}>
        <StatusText style={styles.summary}>{formatSummary(finder, messages)}</StatusText>
        <Chip
          role="checkbox"
          label={messages.openNow}
          icon={finder.isOpenOnly ? Check : Clock}
          isSelected={finder.isOpenOnly}
          onPress={() => finder.setIsOpenOnly(!finder.isOpenOnly)}
        />
      </View>
      <ListCaveats finder={finder} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  summaryRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  summary: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
