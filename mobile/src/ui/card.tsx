import { Children, memo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radii, spacing, useColours } from './theme';

export function Card({ style, ...props }: ViewProps) {
  const { surface, border } = useColours();
  return (
    <View
      {...props}
      style={[styles.card, { backgroundColor: surface, borderColor: border }, style]}
    />
  );
}

export const Divider = memo(function Divider() {
  return <View style={[styles.divider, { backgroundColor: useColours().border }]} />;
});

/** A card of rows with a divider between them. */
export function ListCard({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children);
  return (
    <Card style={styles.list}>
      {rows.flatMap((row, index) => (index === 0 ? [row] : [<Divider key={index} />, row]))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.surface, borderWidth: 1, padding: spacing.lg, gap: spacing.md },
  list: { padding: 0, gap: 0 },
  divider: { height: 1 },
});
