import { router } from 'expo-router';
import type { LucideIconData } from '@lucide/icons';
import BookOpen from '@lucide/icons/icons/book-open';
import Palette from '@lucide/icons/icons/palette';
import TriangleAlert from '@lucide/icons/icons/triangle-exclamation-point';
import Truck from '@lucide/icons/icons/truck';
import { useCatalogue, useGuide } from '../../content/use-content';
import { commonMessages } from '../../i18n/common-messages';
import { useLanguage, useMessages } from '../../i18n/language-context';
import { Screen } from '../../navigation/screen';
import { ListCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { CallButtons } from './call-buttons';

const ARTICLE_ICONS: Record<string, LucideIconData> = {
  'colour-codes': Palette,
  'home-pickup': Truck,
  'hazardous-waste': TriangleAlert,
};

export function InfoScreen() {
  const { articles } = useGuide();
  const askAma = useCatalogue().streams['ask-ama'];
  const language = useLanguage();
  const messages = useMessages(commonMessages);
  return (
    <Screen title={messages.infoTab} isTabRoot>
      <ListCard>
        {articles.map(({ id, title, summary }) => (
          <ListRow
            key={id}
            title={title[language]}
            subtitle={summary[language]}
            leading={<Icon glyph={ARTICLE_ICONS[id] ?? BookOpen} colour="accent" size={26} />}
            onPress={() => router.push(`/info/${id}`)}
          />
        ))}
      </ListCard>
      <Section title={askAma.name[language]}>
        <CallButtons text={askAma.destination[language]} />
      </Section>
      <Text variant="caption" colour="textMuted">
        {messages.independence}
      </Text>
    </Screen>
  );
}
