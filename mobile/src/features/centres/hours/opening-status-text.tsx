import { useLocale, useMessages } from '../../../i18n/language-context';
import { Text, type TextProps } from '../../../ui/text';
import type { ColourName } from '../../../ui/theme';
import { formatStatus } from './format-hours';
import { hoursMessages } from './hours-messages';
import type { OpeningStatus } from './opening-status';

const STATUS_COLOURS: Record<OpeningStatus['type'], ColourName> = {
  open: 'positive',
  closed: 'text',
  closure: 'warning',
  holiday: 'warning',
  unconfirmed: 'warning',
  unknown: 'textMuted',
};

export function OpeningStatusText({ status, ...props }: TextProps & { status: OpeningStatus }) {
  const messages = useMessages(hoursMessages);
  const locale = useLocale();
  return (
    <Text {...props} colour={STATUS_COLOURS[status.type]}>
      {formatStatus(status, messages, locale)}
    </Text>
  );
}
