import AsyncStorage from '@react-native-async-storage/async-storage';
import { logFailure } from '@/services/shared/errorLog';
import type { InspectorProfile } from '@/types/profile.types';
import { createQueue } from '@/utils/async';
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
  /** Takes effect at once. If it cannot be saved, it is taken back and rejects. */
  change: (changes: Partial<InspectorProfile>) => Promise<void>;
}

async function readProfile(): Promise<InspectorProfile> {
  try {
    return { ...DEFAULTS, ...JSON.parse((await AsyncStorage.getItem(KEY)) ?? '{}') };
  } catch (error) {
    logFailure('read the settings', error);
    // Unreadable settings must neither lock the visits away nor switch a refused lookup back on.
    return { ...DEFAULTS, onlineLookup: false };
  }
}

export async function openProfileStore(): Promise<ProfileStore> {
  let saved = await readProfile();
  const unsaved: Partial<InspectorProfile>[] = [];
  const { get, set, subscribe } = createObservable(saved);
  const inOrder = createQueue();
  const show = (): void => set(Object.assign({}, saved, ...unsaved));
  return {
    get,
    subscribe,
    change(changes) {
      unsaved.push(changes);
      show();
      return inOrder(async () => {
        try {
          const next = { ...saved, ...changes };
          await AsyncStorage.setItem(KEY, JSON.stringify(next));
          saved = next;
        } finally {
          unsaved.shift();
          show();
        }
      });
    },
  };
}
