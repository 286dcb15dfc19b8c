import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { typography, useColours, type ColourName } from './theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  colour?: ColourName;
}

export function Text({ variant = 'body', colour = 'text', style, ...props }: TextProps) {
  const colours = useColours();
  return <NativeText {...props} style={[styles[variant], { color: colours[colour] }, style]} />;
}

export function Heading({ level = 2, ...props }: TextProps & { level?: 1 | 2 | 3 }) {
  return <Text variant="heading" role="heading" aria-level={level} {...props} />;
}

const styles = StyleSheet.create(typography);
