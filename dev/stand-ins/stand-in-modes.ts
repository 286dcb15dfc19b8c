import type { Services } from '@dove-va/mobile/src/services/services';

/** For each of the named services, a stand-in with fixed replies and one that always fails. */
export type StandIns<Name extends keyof Services> = {
  [Key in Name]: { fixed: Services[Key]; failing: Services[Key] };
};

export function rejectRequest(): Promise<never> {
  return Promise.reject(new Error('The stand-in is in "failing" mode'));
}
