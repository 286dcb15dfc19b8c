import { MAX_ADDRESS_LENGTH } from '@dove-va/contract/src/geocode';
import { router, useLocalSearchParams } from 'expo-router';
import StarOff from '@lucide/icons/icons/star-off';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGuide } from '../../content/use-content';
import { commonMessages } from '../../i18n/common-messages';
import { useMessages } from '../../i18n/language-context';
import { Screen } from '../../navigation/screen';
import { useStoredState } from '../../storage/use-stored-state';
import { Button } from '../../ui/button';
import { SearchField } from '../../ui/search-field';
import { spacing } from '../../ui/theme';
import { preferencesStore } from '../preferences/preferences-store';
import { AddressLookup } from './address-lookup';
import { districtMessages } from './district-messages';
import { DistrictResults } from './district-results';
import { matchDistricts } from './match-districts';
import { PositionLookup } from './position-lookup';

/** With `purpose=favourite`, choosing sets the favourite. Otherwise Calendar shows the choice. */
export function DistrictPickerScreen() {
  const setsFavourite = useLocalSearchParams<{ purpose?: string }>().purpose === 'favourite';
  const { districts } = useGuide().calendar;
  const messages = useMessages(districtMessages);
  const { clearText } = useMessages(commonMessages);
  const [{ favouriteDistrictId }, setPreferences] = useStoredState(preferencesStore);
  const [query, setQuery] = useState('');
  const matches = matchDistricts(districts, query);

  function setFavourite(districtId: number | null) {
    setPreferences({ favouriteDistrictId: districtId });
    router.back();
  }

  function showDistrict(districtId: number) {
    router.dismissTo(
      districtId === favouriteDistrictId ? '/calendar' : `/calendar?district=${districtId}`,
    );
  }

  const chooseDistrict = setsFavourite ? setFavourite : showDistrict;
  return (
    <Screen title={messages.chooseDistrict}>
      <View style={styles.picker}>
        <SearchField
          label={messages.searchLabel}
          placeholder={messages.searchPlaceholder}
          clearLabel={clearText}
          maxLength={MAX_ADDRESS_LENGTH}
          value={query}
          onChangeText={setQuery}
        />
        {query === '' && setsFavourite && favouriteDistrictId !== null && (
          <Button
            variant="secondary"
            icon={StarOff}
            label={messages.removeFavourite}
            onPress={() => setFavourite(null)}
          />
        )}
        {query === '' && <PositionLookup onChoose={chooseDistrict} />}
        {matches.length > 0 ? (
          <DistrictResults
            results={matches.map(({ district, neighbourhoods }) => ({
              districtId: district.id,
              subtitle: neighbourhoods.join(', ') || district.name,
            }))}
            hasBorderCaveat={matches.some(({ neighbourhoods }) => neighbourhoods.length > 0)}
            onChoose={chooseDistrict}
          />
        ) : (
          <AddressLookup address={query} onChoose={chooseDistrict} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ picker: { gap: spacing.md } });
