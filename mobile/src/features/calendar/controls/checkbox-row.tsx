import Square from '@lucide/icons/icons/square';
import SquareCheck from '@lucide/icons/icons/square-check';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../ui/icon';
import { Text } from '../../../ui/text';
import { spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';

interface CheckboxRowProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({ label, isChecked, onChange }: CheckboxRowProps) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <Icon glyph={isChecked ? SquareCheck : Square} size={26} />
      <Text style={styles.label}>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
