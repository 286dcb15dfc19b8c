import { router, useLocalSearchParams } from 'expo-router';

/** Returns a function that opens the editor on the own calendar, or on a copy of `scheduleId`. */
export function useOpenEditor() {
  const { district } = useLocalSearchParams<{ district?: string }>();
  return (scheduleId?: string) =>
    router.push({ pathname: '/calendar/edit', params: { district, from: scheduleId } });
}
