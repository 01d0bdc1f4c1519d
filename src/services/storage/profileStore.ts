import AsyncStorage from '@react-native-async-storage/async-storage';
import type { InspectorProfile } from '@/types/profile.types';
import { createObservable, type Observable } from '@/utils/observable';

const KEY = 'inspectorProfile';
const DEFAULTS: InspectorProfile = {
  name: '',
  pfNumber: '',
  branchCode: '',
  coordFormat: 'decimal',
  showMap: true,
  onlineLookup: true,
};

export interface ProfileStore extends Observable<InspectorProfile> {
  /** Takes effect at once, and rejects if it could not be saved. */
  change: (changes: Partial<InspectorProfile>) => Promise<void>;
}

async function readProfile(): Promise<InspectorProfile> {
  try {
    return { ...DEFAULTS, ...JSON.parse((await AsyncStorage.getItem(KEY)) ?? '{}') };
  } catch {
    // Unreadable settings must neither lock the visits away nor switch a refused lookup back on.
    return { ...DEFAULTS, onlineLookup: false };
  }
}

export async function openProfileStore(): Promise<ProfileStore> {
  const { get, set, subscribe } = createObservable(await readProfile());
  return {
    get,
    subscribe,
    change(changes) {
      set({ ...get(), ...changes });
      return AsyncStorage.setItem(KEY, JSON.stringify(get()));
    },
  };
}
