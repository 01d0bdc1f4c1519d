import { Platform } from 'react-native';
import { phone } from './state';

const listeners = new Set<(state: object) => void>();
let configuration = { reachabilityShouldRun: () => true };

function state() {
  if (Platform.OS === 'ios' && configuration.reachabilityShouldRun())
    phone.networkRequests.push('reachability probe');
  return { isConnected: phone.isOnline, isInternetReachable: false };
}

export function setOnline(isOnline: boolean) {
  phone.isOnline = isOnline;
  listeners.forEach((listener) => listener(state()));
}

export default {
  configure: (changes: object) => (configuration = { ...configuration, ...changes }),
  refresh: async () => state(),
  addEventListener(listener: (state: object) => void) {
    listeners.add(listener);
    listener(state());
    return () => listeners.delete(listener);
  },
};
