import { router, useLocalSearchParams } from 'expo-router';
import { useGuide } from '../../content/use-content';
import { useStoredState } from '../../storage/use-stored-state';
import { preferencesStore } from '../preferences/preferences-store';
import { calendarStore, serviceViewSchema, type ServiceView } from './calendar-store';

/**
 * Resolves the district and service on screen. The route's `district` and `service` parameters
 * override the stored favourite and its chosen service, and never change them.
 */
export function useCalendarView() {
  const params = useLocalSearchParams<{ district?: string; service?: string }>();
  const { districts } = useGuide().calendar;
  const [{ favouriteDistrictId }, setPreferences] = useStoredState(preferencesStore);
  const [{ ownEntries, chosenService }, setCalendar] = useStoredState(calendarStore);

  const district =
    districts.find(({ id }) => String(id) === params.district) ??
    districts.find(({ id }) => id === favouriteDistrictId);
  const isFavourite = district?.id === favouriteDistrictId;
  const hasOwnCalendar = ownEntries.length > 0;
  const views = serviceViewSchema.options.filter((view) => view !== 'own' || hasOwnCalendar);
  const requestedView = views.find((view) => view === params.service);
  const storedView = views.find(
    (view) => view === chosenService?.view && chosenService.districtId === district?.id,
  );
  const defaultView = isFavourite && hasOwnCalendar ? 'own' : 'street-bins';

  function showFavourite() {
    router.setParams({ district: undefined, service: undefined });
  }

  function selectView(view: ServiceView) {
    if (district && isFavourite) {
      setCalendar({ chosenService: { districtId: district.id, view } });
      showFavourite();
    } else {
      router.setParams({ service: view });
    }
  }

  function setFavourite(districtId: number) {
    setPreferences({ favouriteDistrictId: districtId });
    if (requestedView) setCalendar({ chosenService: { districtId, view: requestedView } });
    showFavourite();
  }

  return {
    district,
    favouriteDistrictId,
    ownEntries,
    views,
    view: requestedView ?? storedView ?? defaultView,
    selectView,
    setFavourite,
    showFavourite,
  };
}
