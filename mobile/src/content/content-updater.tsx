import { useEffect } from 'react';
import { useRuntime } from '../runtime-context';
import { useServices } from '../services/services-context';
import { useIsOnline } from '../services/use-is-online';
import { useNow } from '../services/use-now';
import { updateContent } from './content-updates';

export function ContentUpdater() {
  const { stores, content } = useRuntime();
  const service = useServices().content;
  const isOnline = useIsOnline();
  const now = useNow();
  useEffect(() => {
    if (isOnline) void updateContent(stores, content, service, now);
  }, [stores, content, service, isOnline, now]);
  return null;
}
