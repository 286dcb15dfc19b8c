import ChevronRight from '@lucide/icons/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { spacing } from './theme';
import { Touchable } from './touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Replaces the chevron of a link. */
  trailing?: ReactNode;
  /** Rendered under the title and subtitle. */
  children?: ReactNode;
  role?: 'link' | 'button';
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  children,
  role = 'link',
  onPress,
}: ListRowProps) {
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" colour="textMuted">
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable role={role} onPress={onPress} style={styles.row}>
      {content}
      {role === 'link' && !trailing && <Icon glyph={ChevronRight} colour="textMuted" size={20} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  body: { flex: 1, gap: 2 },
});
