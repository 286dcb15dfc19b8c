import { router } from 'expo-router';
import MapPin from '@lucide/icons/icons/map-pin';
import { View } from 'react-native';
import { commonMessages } from '../../i18n/common-messages';
import { useMessages } from '../../i18n/language-context';
import { Screen, ScrollColumn } from '../../navigation/screen';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ChoiceGroup } from '../../ui/chip';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { DistrictHeader } from '../districts/district-header';
import { districtMessages } from '../districts/district-messages';
import { calendarMessages } from './calendar-messages';
import { NextOutPanel } from './next-out/next-out-card';
import { useCalendarView } from './use-calendar-view';
import { DistrictCentres } from './views/district-centres';
import { DoorToDoorView, OwnCalendarPrompt } from './views/door-to-door-view';
import { OwnCalendarView } from './views/own-calendar-view';
import { StreetBinsView } from './views/street-bins-view';
import { viewStyles } from './views/view-styles';

function NoDistrictView({ hasOwnCalendar }: { hasOwnCalendar: boolean }) {
  const messages = useMessages(calendarMessages);
  const { chooseDistrict } = useMessages(districtMessages);
  return (
    <>
      <Card>
        <Text>{messages.chooseDistrictHint}</Text>
        <Button icon={MapPin} label={chooseDistrict} onPress={() => router.push('/districts')} />
      </Card>
      {hasOwnCalendar ? (
        <Section title={messages.services.own}>
          <OwnCalendarView />
        </Section>
      ) : (
        <Section title={messages.doorToDoorQuestion}>
          <OwnCalendarPrompt variant="secondary" />
        </Section>
      )}
    </>
  );
}

export function CalendarScreen() {
  const { calendarTab } = useMessages(commonMessages);
  const messages = useMessages(calendarMessages);
  const calendarView = useCalendarView();
  const { district, favouriteDistrictId, ownEntries, view } = calendarView;

  return (
    <Screen isTabRoot isScrollable={false} title={calendarTab}>
      {/* A saved calendar changes the key, which scrolls back to "Next out". */}
      <ScrollColumn key={JSON.stringify(ownEntries)}>
        <NextOutPanel variant="title" />
        {district ? (
          <>
            <View style={viewStyles.group}>
              <DistrictHeader
                district={district}
                favouriteDistrictId={favouriteDistrictId}
                onSetFavourite={() => calendarView.setFavourite(district.id)}
                onShowFavourite={calendarView.showFavourite}
              />
              <ChoiceGroup
                label={messages.serviceLabel}
                options={calendarView.views.map((value) => ({
                  value,
                  label: messages.services[value],
                }))}
                value={view}
                onChange={calendarView.selectView}
              />
              {view === 'own' && <OwnCalendarView />}
              {view === 'street-bins' && <StreetBinsView districtId={district.id} />}
              {view === 'door-to-door' && (
                <DoorToDoorView
                  districtId={district.id}
                  isFavourite={district.id === favouriteDistrictId}
                />
              )}
            </View>
            <DistrictCentres districtId={district.id} />
          </>
        ) : (
          <NoDistrictView hasOwnCalendar={ownEntries.length > 0} />
        )}
      </ScrollColumn>
    </Screen>
  );
}
