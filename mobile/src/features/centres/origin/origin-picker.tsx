import LocateFixed from '@lucide/icons/icons/locate-fixed';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMessages } from '../../../i18n/language-context';
import { Icon } from '../../../ui/icon';
import { StatusText } from '../../../ui/status-text';
import { TextButton } from '../../../ui/text-button';
import { spacing } from '../../../ui/theme';
import { AddressField } from './address-field';
import { originMessages } from './origin-messages';
import type { OriginControl } from './use-origin';

/** Says where distances start, and switches between the device's position and an address. */
export function OriginPicker({ control }: { control: OriginControl }) {
  const { origin, isLocating, positionFailure } = control;
  const messages = useMessages(originMessages);
  const [requestedSource, setRequestedSource] = useState<'address' | 'device' | null>(null);

  if (requestedSource !== 'address' && origin?.source !== 'address' && !positionFailure) {
    const colour = origin?.isApproximate ? 'warning' : 'text';
    const positionLabel = origin?.isApproximate ? messages.approximate : messages.nearYou;
    return (
      <View style={styles.positionRow}>
        <Icon glyph={LocateFixed} colour={colour} size={20} />
        <StatusText variant="captionStrong" colour={colour} style={styles.positionLabel}>
          {isLocating || !origin ? messages.locating : positionLabel}
        </StatusText>
        <TextButton label={messages.useAddress} onPress={() => setRequestedSource('address')} />
      </View>
    );
  }

  return (
    <View style={styles.addressForm}>
      {origin?.source !== 'address' && (
        <StatusText variant="bodyStrong" colour="text">
          {messages.enterAddress}
        </StatusText>
      )}
      <AddressField
        currentLabel={origin?.source === 'address' ? origin.label : ''}
        autoFocus={requestedSource === 'address'}
        onSelect={(address) => {
          setRequestedSource(null);
          control.selectAddress(address);
        }}
        onLocate={() => {
          setRequestedSource('device');
          control.selectDevicePosition();
        }}
      />
      {positionFailure &&
        (requestedSource === 'device' || (!origin && positionFailure === 'unavailable')) && (
          <StatusText>
            {isLocating ? messages.locating : messages.positionFailure[positionFailure]}
          </StatusText>
        )}
    </View>
  );
}

const styles = StyleSheet.create({
  positionRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  positionLabel: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  addressForm: { gap: spacing.sm, paddingTop: spacing.sm },
});
