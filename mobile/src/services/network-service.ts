import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';
import type { NetworkService } from './network-service-type';

export async function createNetworkService(): Promise<NetworkService> {
  // By default NetInfo tests reachability with requests to a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const { isConnected } = await NetInfo.fetch();
  const onlineStore = createStore(() => isConnected !== false);
  NetInfo.addEventListener((state) => onlineStore.setState(state.isConnected !== false));
  return { isOnline: onlineStore.getState, subscribe: onlineStore.subscribe };
}
