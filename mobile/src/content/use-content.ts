import type { Catalogue, Guide } from '@dove-va/content/src/bundle-schema';
import { useStore } from 'zustand';
import { useRuntime } from '../runtime-context';

export function useCatalogue(): Catalogue {
  return useStore(useRuntime().content, ({ catalogue }) => catalogue);
}

export function useGuide(): Guide {
  const guide = useStore(useRuntime().content, (state) => state.guide);
  if (!guide) throw new Error('useGuide was called outside a deferred component');
  return guide;
}
