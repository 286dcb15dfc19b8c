import { StyleSheet } from 'react-native';
import { Text } from './text';
import { Touchable } from './touchable';

/** A minor action, drawn as a link. */
export function TextButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Touchable role="button" onPress={onPress} style={styles.button}>
      <Text variant="captionStrong" colour="accent" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', justifyContent: 'center', maxWidth: '100%' },
  label: { textDecorationLine: 'underline' },
});
