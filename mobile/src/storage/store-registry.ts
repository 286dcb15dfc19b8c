import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from './key-value-storage';
import { watchExternalWrites } from './watch-external-writes';

export interface StoreDefinition<State extends object> {
  /** The storage key. Permanent once released. */
  key: string;
  /** The format version. A change needs `migrate` and a fixture in test/fixtures/stored-state. */
  version: number;
  migrate?: (storedState: unknown, storedVersion: number) => unknown;
  /** Must replace each missing or invalid field by its default: `parse({})` is the initial state. */
  schema: { parse(value: unknown): State };
}

/** Opens each persisted zustand store once, and tracks the stores that could not be saved. */
export class StoreRegistry {
  readonly saveStatus = createStore(() => ({ unsavedKeys: [] as string[] }));
  private readonly stores = new Map<string, unknown>();
  private readonly unreadKeys = new Set<string>();

  constructor(readonly storage: KeyValueStorage) {}

  /** Loads the store. Unreadable or damaged data gives the initial state. */
  async open<State extends object>(definition: StoreDefinition<State>): Promise<void> {
    const { key, version, schema, migrate = (storedState) => storedState } = definition;
    if (this.stores.has(key)) return;
    const store = createStore<State>()(
      persist<State, [], [], unknown>(() => schema.parse({}), {
        name: key,
        version,
        migrate,
        merge: (storedState) => schema.parse(storedState ?? {}),
        storage: createJSONStorage(() => this.createStateStorage()),
        skipHydration: true,
      }),
    );
    await store.persist.rehydrate();
    watchExternalWrites(key, () => void store.persist.rehydrate());
    this.stores.set(key, store);
  }

  get<State extends object>({ key }: StoreDefinition<State>): StoreApi<State> {
    const store = this.stores.get(key);
    if (!store) throw new Error(`Store "${key}" was used before StoreRegistry.open resolved`);
    return store as StoreApi<State>;
  }

  private createStateStorage(): StateStorage {
    return {
      getItem: async (key) => {
        this.unreadKeys.add(key);
        const value = await this.storage.getItem(key);
        this.unreadKeys.delete(key);
        return value;
      },
      setItem: async (key, value) => this.recordSaveResult(key, await this.tryWrite(key, value)),
      removeItem: (key) => this.storage.removeItem(key),
    };
  }

  private async tryWrite(key: string, value: string): Promise<boolean> {
    // After a failed read the stored data may be intact, and a write would destroy it.
    if (this.unreadKeys.has(key)) return false;
    try {
      await this.storage.setItem(key, value);
      return true;
    } catch {
      return false;
    }
  }

  private recordSaveResult(key: string, isSaved: boolean): void {
    this.saveStatus.setState(({ unsavedKeys }) => {
      const otherKeys = unsavedKeys.filter((unsavedKey) => unsavedKey !== key);
      return { unsavedKeys: isSaved ? otherKeys : [...otherKeys, key] };
    });
  }
}
