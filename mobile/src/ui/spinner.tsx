import { ActivityIndicator, StyleSheet } from 'react-native';
import { spacing, useColours } from './theme';

export function Spinner({ label }: { label: string }) {
  return (
    <ActivityIndicator aria-label={label} color={useColours().accent} style={styles.spinner} />
  );
}

const styles = StyleSheet.create({ spinner: { padding: spacing.xxl } });
