import type { District } from '@dove-va/content/src/calendar/calendar-schema';
import { formatDistrictLabel } from '@dove-va/contract/src/district';
import { router } from 'expo-router';
import Star from '@lucide/icons/icons/star';
import { StyleSheet, View } from 'react-native';
import { useMessages } from '../../i18n/language-context';
import { Button } from '../../ui/button';
import { Heading, Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { districtMessages } from './district-messages';

interface DistrictHeaderProps {
  district: District;
  favouriteDistrictId: number | null;
  onSetFavourite: () => void;
  onShowFavourite: () => void;
}

export function DistrictHeader({
  district,
  favouriteDistrictId,
  onSetFavourite,
  onShowFavourite,
}: DistrictHeaderProps) {
  const messages = useMessages(districtMessages);
  const isFavourite = district.id === favouriteDistrictId;
  return (
    <>
      <View style={styles.row}>
        <View style={styles.names}>
          <Heading>{formatDistrictLabel(district.id)}</Heading>
          <Text variant="caption" colour="textMuted">
            {isFavourite ? `${district.name} · ${messages.favourite}` : district.name}
          </Text>
        </View>
        <Touchable
          role="button"
          aria-label={messages.changeDistrict}
          onPress={() => router.push('/districts')}
          style={styles.change}
        >
          <Text variant="bodyStrong" colour="accent">
            {messages.change}
          </Text>
        </Touchable>
      </View>
      {!isFavourite && (
        <Button icon={Star} label={messages.setFavourite} onPress={onSetFavourite} />
      )}
      {!isFavourite && favouriteDistrictId !== null && (
        <Button
          variant="secondary"
          label={messages.backTo(formatDistrictLabel(favouriteDistrictId))}
          onPress={onShowFavourite}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  names: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
  change: { justifyContent: 'center' },
});
