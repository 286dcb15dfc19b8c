import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { getActivationKeyProps } from './activation-key';
import { MIN_TOUCH_SIZE, PRESSED_OPACITY } from './theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  role: 'button' | 'link' | 'radio' | 'checkbox' | 'switch';
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a required role, the minimum target size and press feedback. */
export function Touchable({ style, ...props }: TouchableProps) {
  return (
    <Pressable
      {...props}
      {...getActivationKeyProps(props)}
      style={({ pressed }) => [styles.target, style, (pressed || props.disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  dimmed: { opacity: PRESSED_OPACITY },
});
