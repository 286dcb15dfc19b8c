import { useCallback } from 'react';
import { useRuntime } from '../../runtime-context';
import { addRecentSearch, recentsStore } from './recents-store';

export function useRecordSearch() {
  const store = useRuntime().stores.get(recentsStore);
  return useCallback(
    (query: string, itemId: string) => {
      const search = { query, itemId, at: new Date().toISOString() };
      store.setState(({ recents }) => ({ recents: addRecentSearch(recents, search) }));
    },
    [store],
  );
}
