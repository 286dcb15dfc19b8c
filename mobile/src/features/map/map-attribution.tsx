import { StyleSheet } from 'react-native';
import { Text } from '../../ui/text';
import { radii, spacing, useColours } from '../../ui/theme';
import { InlineLink } from '../info/inline-link';

export function MapAttribution() {
  const backgroundColor = useColours().surface;
  return (
    <Text variant="caption" colour="textMuted" style={[styles.attribution, { backgroundColor }]}>
      <InlineLink href="https://openmaptiles.org/" colour="textMuted">
        © OpenMapTiles
      </InlineLink>{' '}
      <InlineLink href="https://www.openstreetmap.org/copyright" colour="textMuted">
        © OpenStreetMap contributors
      </InlineLink>
    </Text>
  );
}

const styles = StyleSheet.create({
  attribution: {
    alignSelf: 'flex-end',
    fontSize: 11,
    paddingHorizontal: spacing.sm,
    borderTopLeftRadius: radii.badge,
  },
});
