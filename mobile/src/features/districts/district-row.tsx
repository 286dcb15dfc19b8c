import { formatDistrictLabel } from '@dove-va/contract/src/district';
import { StyleSheet, View } from 'react-native';
import { useMessages } from '../../i18n/language-context';
import { useStoredState } from '../../storage/use-stored-state';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { radii, spacing, useColours } from '../../ui/theme';
import { preferencesStore } from '../preferences/preferences-store';
import { districtMessages } from './district-messages';

export interface DistrictChoiceProps {
  onChoose: (districtId: number) => void;
}

interface DistrictRowProps extends DistrictChoiceProps {
  districtId: number;
  subtitle: string;
}

export function DistrictRow({ districtId, subtitle, onChoose }: DistrictRowProps) {
  const messages = useMessages(districtMessages);
  const colours = useColours();
  const [{ favouriteDistrictId }] = useStoredState(preferencesStore);
  return (
    <ListRow
      role="button"
      title={formatDistrictLabel(districtId)}
      subtitle={subtitle}
      leading={
        <View aria-hidden style={[styles.number, { backgroundColor: colours.surfaceMuted }]}>
          <Text variant="bodyStrong">{districtId}</Text>
        </View>
      }
      onPress={() => onChoose(districtId)}
    >
      {districtId === favouriteDistrictId && (
        <Text variant="captionStrong" colour="accent">
          {messages.favourite}
        </Text>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  number: { minWidth: 40, padding: spacing.sm, alignItems: 'center', borderRadius: radii.surface },
});
