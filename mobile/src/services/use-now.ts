import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from './services-context';

const MINUTE_MS = 60_000;

/** Returns the current time, updated on each minute and when the app returns to the foreground. */
export function useNow(): Date {
  const { getNow } = useServices();
  const [now, setNow] = useState(getNow);
  useEffect(() => {
    const updateNow = () => setNow(getNow());
    const timer = setTimeout(updateNow, MINUTE_MS - (now.getTime() % MINUTE_MS));
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') updateNow();
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [getNow, now]);
  return now;
}
