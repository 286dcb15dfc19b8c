import { sourceSchema } from '@dove-va/content/src/sources/source-schema';
import ExternalLink from '@lucide/icons/icons/external-link';
import { useGuide } from '../../content/use-content';
import { useMessages } from '../../i18n/language-context';
import { Screen } from '../../navigation/screen';
import { useServices } from '../../services/services-context';
import { ListCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { SourceLine } from './source-line';
import { sourceMessages } from './source-messages';

const CREDITS = [
  {
    name: '© OpenStreetMap contributors',
    licence: 'ODbL 1.0',
    url: 'https://www.openstreetmap.org/copyright',
  },
  { name: '© OpenMapTiles', licence: 'CC BY 4.0', url: 'https://openmaptiles.org' },
  { name: 'OpenFreeMap', licence: 'MIT', url: 'https://openfreemap.org' },
  {
    name: 'ANNCSU (Agenzia delle Entrate, Istat)',
    licence: 'CC BY 4.0',
    url: 'https://www.anncsu.gov.it',
  },
  { name: 'MapLibre', licence: 'BSD', url: 'https://maplibre.org' },
  { name: 'Valhalla', licence: 'MIT', url: 'https://github.com/valhalla/valhalla' },
  {
    name: 'opening_hours.js',
    licence: 'LGPL 3.0',
    url: 'https://github.com/opening-hours/opening_hours.js',
  },
  { name: 'Lucide', licence: 'ISC', url: 'https://lucide.dev/license' },
  { name: 'Public Sans, Noto Sans', licence: 'SIL OFL 1.1', url: 'https://openfontlicense.org' },
];

export function SourcesScreen() {
  const { sources } = useGuide();
  const { links } = useServices();
  const messages = useMessages(sourceMessages);
  return (
    <Screen title={messages.title}>
      <Text>{messages.introduction}</Text>
      <Section title={messages.data}>
        <ListCard>
          {CREDITS.map(({ name, licence, url }) => (
            <ListRow
              key={name}
              title={name}
              subtitle={licence}
              trailing={<Icon glyph={ExternalLink} colour="textMuted" size={18} />}
              onPress={() => void links.openUrl(url)}
            />
          ))}
        </ListCard>
      </Section>
      {sourceSchema.shape.kind.options.map((kind) => (
        <Section key={kind} title={messages.kinds[kind]}>
          <SourceLine sourceIds={Object.keys(sources).filter((id) => sources[id]?.kind === kind)} />
        </Section>
      ))}
    </Screen>
  );
}
