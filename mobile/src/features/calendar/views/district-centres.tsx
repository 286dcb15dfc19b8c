import { getCentrePointId } from '@dove-va/content/src/centres/centre-point';
import { useGuide } from '../../../content/use-content';
import { useMessages } from '../../../i18n/language-context';
import { openPath } from '../../../navigation/open-path';
import { ListCard } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { calendarMessages } from '../calendar-messages';

export function DistrictCentres({ districtId }: { districtId: number }) {
  const messages = useMessages(calendarMessages);
  const centres = useGuide().centres.filter((centre) => centre.districtId === districtId);
  return (
    <Section title={messages.centres}>
      <ListCard>
        {centres.map((centre) => (
          <ListRow
            key={centre.id}
            title={centre.name}
            subtitle={centre.address}
            onPress={() => openPath(`/centres/${getCentrePointId(centre)}`)}
          >
            {centre.status !== 'operating' && (
              <Text variant="captionStrong" colour="warning">
                {messages.unconfirmedCentre}
              </Text>
            )}
          </ListRow>
        ))}
        {centres.length === 0 && (
          <ListRow
            title={messages.findCentre}
            subtitle={messages.noCentre}
            onPress={() => openPath('/centres?stream=bulky')}
          />
        )}
      </ListCard>
    </Section>
  );
}
