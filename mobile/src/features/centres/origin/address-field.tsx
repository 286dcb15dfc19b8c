import { MAX_ADDRESS_LENGTH, type GeocodeResult } from '@dove-va/contract/src/geocode';
import LocateFixed from '@lucide/icons/icons/locate-fixed';
import MapPin from '@lucide/icons/icons/map-pin';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { commonMessages } from '../../../i18n/common-messages';
import { useMessages } from '../../../i18n/language-context';
import { screenStyles } from '../../../navigation/screen';
import { useAddressSearch } from '../../../services/use-address-search';
import { Banner } from '../../../ui/banner';
import { IconButton } from '../../../ui/button';
import { ListCard } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { SearchField } from '../../../ui/search-field';
import { StatusText } from '../../../ui/status-text';
import { spacing } from '../../../ui/theme';
import { originMessages } from './origin-messages';

interface AddressFieldProps {
  /** Fills the field until the resident types. */
  currentLabel: string;
  autoFocus: boolean;
  onSelect: (address: GeocodeResult) => void;
  onLocate: () => void;
}

export function AddressField({ currentLabel, autoFocus, onSelect, onLocate }: AddressFieldProps) {
  const messages = useMessages(originMessages);
  const { clearText } = useMessages(commonMessages);
  const [typedText, setTypedText] = useState<string | null>(null);
  const search = useAddressSearch(typedText ?? '');
  const results = search.status === 'done' ? search.results : [];

  function selectAddress(address: GeocodeResult | undefined) {
    if (!address) return;
    Keyboard.dismiss();
    setTypedText(null);
    onSelect(address);
  }

  const resultSummary =
    results.length > 0 ? messages.resultCount(results.length) : messages.noResults;
  return (
    <>
      <View style={styles.row}>
        <View style={screenStyles.fill}>
          <SearchField
            icon={MapPin}
            label={messages.fieldLabel}
            clearLabel={clearText}
            placeholder={messages.placeholder}
            maxLength={MAX_ADDRESS_LENGTH}
            autoFocus={autoFocus}
            selectTextOnFocus={typedText === null && currentLabel !== ''}
            value={typedText ?? currentLabel}
            onChangeText={setTypedText}
            onSubmitEditing={() => selectAddress(results[0])}
          />
        </View>
        <IconButton label={messages.useLocation} icon={LocateFixed} onPress={onLocate} />
      </View>
      {search.status === 'unavailable' && (
        <Banner tone="warning" message={messages.searchUnavailable} />
      )}
      {(search.status === 'loading' || search.status === 'done') && (
        <StatusText>{search.status === 'done' ? resultSummary : messages.searching}</StatusText>
      )}
      {results.length > 0 && (
        <ListCard>
          {results.map((address, index) => (
            <ListRow
              key={index}
              role="button"
              title={address.label}
              onPress={() => selectAddress(address)}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
