import { formatDistrictLabel } from '@dove-va/contract/src/district';
import type { Language } from '@dove-va/contract/src/language';
import { router } from 'expo-router';
import { useCatalogue } from '../../content/use-content';
import { commonMessages } from '../../i18n/common-messages';
import { useLocale, useMessages } from '../../i18n/language-context';
import { Screen } from '../../navigation/screen';
import { useStoredState } from '../../storage/use-stored-state';
import { formatIsoDate } from '../../time/rome-time';
import { ListCard } from '../../ui/card';
import { ChoiceGroup } from '../../ui/chip';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { bookmarksStore } from '../bookmarks/bookmarks-store';
import { preferencesStore } from '../preferences/preferences-store';
import { TravelModeChoice } from '../preferences/travel-mode-choice';
import { recentsStore } from '../search/recents-store';
import { sourceMessages } from '../sources/source-messages';
import { ClearDataRow } from './clear-data-row';
import { PrivacyStatement } from './privacy-statement';
import { settingsMessages } from './settings-messages';

export function SettingsScreen() {
  const messages = useMessages(settingsMessages);
  const { settings, independence } = useMessages(commonMessages);
  const sourcesTitle = useMessages(sourceMessages).title;
  const locale = useLocale();
  const { meta } = useCatalogue();
  const [preferences, setPreferences] = useStoredState(preferencesStore);
  const [{ recents }, setRecents] = useStoredState(recentsStore);
  const [{ bookmarks }, setBookmarks] = useStoredState(bookmarksStore);
  const { favouriteDistrictId } = preferences;

  return (
    <Screen title={settings}>
      <ListCard>
        <ListRow
          title={messages.favouriteDistrict}
          subtitle={
            favouriteDistrictId ? formatDistrictLabel(favouriteDistrictId) : messages.noDistrict
          }
          onPress={() => router.push('/districts?purpose=favourite')}
        />
      </ListCard>
      <Section title={messages.travelMode}>
        <TravelModeChoice
          value={preferences.travelMode}
          onChange={(travelMode) => setPreferences({ travelMode })}
        />
      </Section>
      <Section title={messages.language}>
        <ChoiceGroup<Language | null>
          label={messages.language}
          options={[
            { value: null, label: messages.deviceLanguage },
            { value: 'it', label: 'Italiano' },
            { value: 'en', label: 'English' },
          ]}
          value={preferences.language}
          onChange={(language) => setPreferences({ language })}
        />
      </Section>
      <Section title={messages.savedData}>
        <ListCard>
          <ClearDataRow
            label={messages.clearRecents}
            question={messages.clearRecentsQuestion}
            recordCount={recents.length}
            onClear={() => setRecents({ recents: [] })}
          />
          <ClearDataRow
            label={messages.clearBookmarks}
            question={messages.clearBookmarksQuestion}
            recordCount={bookmarks.length}
            onClear={() => setBookmarks({ bookmarks: [] })}
          />
        </ListCard>
      </Section>
      <PrivacyStatement />
      <Section title={messages.about}>
        <ListCard>
          <ListRow
            title={messages.contentVersion}
            subtitle={`${meta.version} · ${formatIsoDate(meta.publishedAt, locale)}`}
          />
          <ListRow title={sourcesTitle} onPress={() => router.push('/sources')} />
        </ListCard>
        <Text variant="caption" colour="textMuted">
          {independence}
        </Text>
      </Section>
    </Screen>
  );
}
