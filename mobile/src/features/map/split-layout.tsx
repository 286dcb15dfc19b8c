import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/card';
import { MAX_CONTENT_WIDTH, spacing, useIsWideLayout } from '../../ui/theme';

const SIDE_PANEL_WIDTH = 400;

/** Puts `map` beside `children` on a wide screen, and leaves it out on a narrow one. */
export function SplitLayout({ map, children }: { map: ReactNode; children: ReactNode }) {
  const isWide = useIsWideLayout();
  return (
    <View style={styles.row}>
      <View style={isWide ? styles.sidePanel : styles.onlyPanel}>{children}</View>
      {isWide && <Card style={styles.map}>{map}</Card>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  sidePanel: { width: SIDE_PANEL_WIDTH, maxWidth: '50%' },
  onlyPanel: { flex: 1, maxWidth: MAX_CONTENT_WIDTH },
  map: {
    flex: 1,
    padding: 0,
    overflow: 'hidden',
    marginRight: spacing.lg,
    marginBottom: spacing.lg,
  },
});
