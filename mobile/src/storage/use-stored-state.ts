import { useStore } from 'zustand';
import { useRuntime } from '../runtime-context';
import type { StoreDefinition } from './store-registry';

/** Returns the state of an opened store and zustand's `setState`, which merges and saves. */
export function useStoredState<State extends object>(definition: StoreDefinition<State>) {
  const store = useRuntime().stores.get(definition);
  return [useStore(store), store.setState] as const;
}
