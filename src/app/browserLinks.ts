import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { Routes } from '@/types/navigation.types';

type Name = keyof Routes;

/** Where Back leads from each screen after a reload. */
const PARENTS: Record<Name, Name | null> = {
  Visits: null,
  Settings: 'Visits',
  VisitForm: 'Visits',
  Camera: 'VisitForm',
  Review: 'Camera',
  Preview: 'Review',
  Mark: 'Preview',
  Retake: 'Preview',
  Compare: 'Preview',
  ThenAndNow: 'Preview',
  Removed: 'Review',
  RemovedPhoto: 'Removed',
  Signature: 'Review',
  Report: 'Visits',
};

const pathTo = (name: Name | null): Name[] => (name ? [...pathTo(PARENTS[name]), name] : []);

/** The screen goes in the query string, so a reload works on a plain static server. Phones take no links. */
export const browserLinks: LinkingOptions<Routes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getPathFromState({ routes }) {
    const { name = 'Visits', params = {} } = routes.at(-1) ?? {};
    const given = Object.entries({ screen: name, ...params }).filter(([, value]) => value !== undefined);
    return window.location.pathname + (name === 'Visits' ? '' : `?${new URLSearchParams(given)}`);
  },
  getStateFromPath(path) {
    const { screen = '', ...params } = Object.fromEntries(new URLSearchParams(path.split('?')[1]));
    const names = pathTo(Object.hasOwn(PARENTS, screen) ? (screen as Name) : 'Visits');
    return {
      routes: names.map((name) =>
        name === 'Visits' ? { name } : { name, params: { visitId: '', ...params } },
      ),
    };
  },
};
