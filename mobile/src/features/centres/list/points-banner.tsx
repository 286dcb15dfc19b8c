import WifiOff from '@lucide/icons/icons/wifi-off';
import { commonMessages } from '../../../i18n/common-messages';
import { useLocale, useMessages } from '../../../i18n/language-context';
import { formatIsoDate } from '../../../time/rome-time';
import { Banner } from '../../../ui/banner';
import { Text } from '../../../ui/text';
import { TextButton } from '../../../ui/text-button';
import { listMessages } from './list-messages';
import type { Finder } from './use-finder';

/** Says why the points are not the server's current ones. Renders nothing when they are. */
export function PointsBanner({ finder }: { finder: Finder }) {
  const { state, rows, origin, isLoading, retry } = finder;
  const messages = useMessages(listMessages);
  const retryLabel = useMessages(commonMessages).retry;
  const locale = useLocale();
  if (isLoading) return null;
  if (state.status !== 'saved' && state.status !== 'unavailable') return null;

  const details =
    state.status === 'saved'
      ? [
          (origin ? messages.savedOn : messages.savedElsewhere)(
            formatIsoDate(state.area.fetchedAt, locale),
          ),
        ]
      : [
          state.cause === 'server' && messages.serverFailed,
          rows.length > 0 && messages.centresOnly,
        ];
  const detailText = details.filter(Boolean).join(' ');
  return (
    <Banner
      tone={state.cause === 'loading' ? 'info' : 'warning'}
      icon={state.cause === 'offline' ? WifiOff : undefined}
      message={state.status === 'saved' ? messages.saved[state.cause] : messages.connect}
    >
      {detailText !== '' && <Text variant="caption">{detailText}</Text>}
      {state.cause === 'server' && <TextButton label={retryLabel} onPress={retry} />}
    </Banner>
  );
}
