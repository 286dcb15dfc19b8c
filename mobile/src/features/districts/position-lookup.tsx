import { useMutation, useQueryClient } from '@tanstack/react-query';
import LocateFixed from '@lucide/icons/icons/locate-fixed';
import { commonMessages } from '../../i18n/common-messages';
import { useMessages } from '../../i18n/language-context';
import { isApproximatePosition } from '../../services/location-service-type';
import { useServices } from '../../services/services-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Spinner } from '../../ui/spinner';
import { createBoundariesQuery } from './boundaries-service';
import { districtMessages } from './district-messages';
import { DistrictResults } from './district-results';
import type { DistrictChoiceProps } from './district-row';
import { findDistrictAt } from './find-district-at';

type PositionMatch =
  | { status: 'found'; districtId: number; isApproximate: boolean }
  | { status: 'denied' | 'unavailable' | 'outside' | 'no-boundaries' };

/** Matches the device's position to a district. The position stays on the device. */
export function PositionLookup({ onChoose }: DistrictChoiceProps) {
  const messages = useMessages(districtMessages);
  const { loading } = useMessages(commonMessages);
  const services = useServices();
  const queryClient = useQueryClient();
  const {
    mutate,
    data: match,
    isPending,
  } = useMutation({
    networkMode: 'always',
    async mutationFn(): Promise<PositionMatch> {
      const [location, boundaries] = await Promise.all([
        services.location.requestPosition(),
        queryClient.fetchQuery(createBoundariesQuery(services.boundaries)).catch(() => null),
      ]);
      if (location.status !== 'found') return location;
      if (!boundaries) return { status: 'no-boundaries' };
      const districtId = findDistrictAt(boundaries, location.position);
      if (districtId === null) return { status: 'outside' };
      const isApproximate = isApproximatePosition(location);
      return { status: 'found', districtId, isApproximate };
    },
  });

  return (
    <>
      <Button
        variant="secondary"
        icon={LocateFixed}
        label={messages.useMyPosition}
        onPress={() => mutate()}
      />
      {isPending && <Spinner label={loading} />}
      {match && match.status !== 'found' && (
        <Banner tone="warning" message={messages.faults[match.status]} />
      )}
      {match?.status === 'found' && (
        <DistrictResults
          results={[
            {
              districtId: match.districtId,
              subtitle: match.isApproximate ? messages.approximatePosition : messages.yourPosition,
            },
          ]}
          onChoose={onChoose}
        />
      )}
    </>
  );
}
