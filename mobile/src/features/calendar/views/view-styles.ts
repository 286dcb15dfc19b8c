import { StyleSheet } from 'react-native';
import { spacing } from '../../../ui/theme';

export const viewStyles = StyleSheet.create({
  sections: { gap: spacing.xl },
  group: { gap: spacing.md },
});
