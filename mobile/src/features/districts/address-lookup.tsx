import { useQuery } from '@tanstack/react-query';
import { commonMessages } from '../../i18n/common-messages';
import { useMessages } from '../../i18n/language-context';
import { useServices } from '../../services/services-context';
import { useAddressSearch } from '../../services/use-address-search';
import { Banner } from '../../ui/banner';
import { Spinner } from '../../ui/spinner';
import { createBoundariesQuery } from './boundaries-service';
import { districtMessages } from './district-messages';
import { DistrictResults } from './district-results';
import type { DistrictChoiceProps } from './district-row';
import { findDistrictAt } from './find-district-at';

/** Geocodes `address`, and matches each result to a district on the device. */
export function AddressLookup({ address, onChoose }: DistrictChoiceProps & { address: string }) {
  const { faults } = useMessages(districtMessages);
  const { loading } = useMessages(commonMessages);
  const search = useAddressSearch(address);
  const { data: boundaries, isError } = useQuery(createBoundariesQuery(useServices().boundaries));

  if (search.status === 'unavailable')
    return <Banner tone="warning" message={faults['no-geocoder']} />;
  if (isError) return <Banner tone="warning" message={faults['no-boundaries']} />;
  if (search.status === 'loading' || !boundaries) return <Spinner label={loading} />;

  const results = (search.status === 'done' ? search.results : []).flatMap((result) => {
    const districtId = findDistrictAt(boundaries, result);
    return districtId === null ? [] : { districtId, subtitle: result.label };
  });
  if (results.length === 0) return <Banner message={faults['no-match']} />;
  return <DistrictResults results={results} hasBorderCaveat onChoose={onChoose} />;
}
