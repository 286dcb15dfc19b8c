import ArrowUpRight from '@lucide/icons/icons/arrow-up-right';
import { useMessages } from '../../i18n/language-context';
import { Card } from '../../ui/card';
import { IconLine } from '../../ui/icon-line';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { settingsMessages } from './settings-messages';

export function PrivacyStatement() {
  const messages = useMessages(settingsMessages);
  return (
    <Section title={messages.privacyTitle}>
      <Card>
        <Text>{messages.privacySummary}</Text>
        {messages.privacyItems.map((text) => (
          <IconLine key={text} icon={ArrowUpRight}>
            <Text variant="caption">{text}</Text>
          </IconLine>
        ))}
        <Text variant="caption">{messages.privacyServer}</Text>
      </Card>
    </Section>
  );
}
