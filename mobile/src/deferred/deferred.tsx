import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { commonMessages } from '../i18n/common-messages';
import { useMessages } from '../i18n/language-context';
import { FailureState } from '../navigation/failure-state';
import { Screen } from '../navigation/screen';
import { useRuntime } from '../runtime-context';
import { Spinner } from '../ui/spinner';
import type { DeferredComponentName } from './deferred-features';

/** Renders the named component once the deferred features have loaded, and nothing before. */
export function Deferred({ name }: { name: DeferredComponentName }) {
  const state = useStore(useRuntime().deferred);
  return state.status === 'ready' ? state.features.renderComponent(name) : null;
}

/** Returns a route component that loads the deferred features and then renders the named screen. */
export function createDeferredScreen(name: DeferredComponentName) {
  return function DeferredScreen() {
    const { deferred, loadDeferredFeatures } = useRuntime();
    const { status } = useStore(deferred);
    const messages = useMessages(commonMessages);
    useEffect(() => void loadDeferredFeatures(), [loadDeferredFeatures]);

    // A newer web release may have replaced the script that this page refers to.
    const retry =
      Platform.OS === 'web' ? async () => window.location.reload() : loadDeferredFeatures;

    if (status === 'ready') return <Deferred name={name} />;
    return (
      <Screen title={messages.loading}>
        {status === 'failed' ? (
          <FailureState retry={retry} />
        ) : (
          <Spinner label={messages.loading} />
        )}
      </Screen>
    );
  };
}
