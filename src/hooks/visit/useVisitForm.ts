import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useNotices } from '@/contexts/NoticeContext';
import { useServices } from '@/contexts/ServicesContext';
import { holdsNothingTyped, prefilledFields } from '@/rules/visit/defaults';
import {
  BLANK_FIELDS,
  FIELD_NAMES,
  fieldProblem,
  fieldsOf,
  firstInvalidField,
  overflowProblem,
  tidyField,
  type FieldName,
} from '@/rules/visit/visitFields';
import { bestEffort } from '@/services/shared/errorLog';
import { listRecentActivities } from '@/services/storage/queries';
import { saveFields, type FormEntries } from '@/services/visit/drafts';
import { correctDefaults, offerActivity, offerFirstDefaults } from '@/services/visit/suggestions';
import type { Visit, VisitFields } from '@/types/visit.types';

export interface VisitForm {
  fields: VisitFields;
  recentActivities: string[];
  problemOf: (name: FieldName) => string | null;
  change: (name: FieldName, text: string) => void;
  /** When a field loses focus: tidies it and starts showing its problem. */
  leave: (name: FieldName) => void;
  /** Shows every problem, and returns the first field that has one. */
  check: () => FieldName | undefined;
  /** Saves on purpose, after which the draft stays even if it is emptied. */
  save: () => Promise<boolean>;
}

/** Every change is stored as it is typed. A new visit exists while it holds something typed. */
export function useVisitForm(
  visitId: string,
  stored: Visit | undefined,
  isNew: boolean,
  repeated?: Visit,
): VisitForm {
  const services = useServices();
  const { profile, database } = services;
  const { attempt, notify } = useNotices();
  const [typed, setTyped] = useState<Partial<VisitFields>>({});
  const entries = useRef<FormEntries>({ typed, isProvisional: isNew, repeated });
  const [judged, setJudged] = useState<FieldName[]>([]);
  const [recentActivities, setRecentActivities] = useState<string[]>([]);

  useEffect(() => {
    bestEffort('read the recent activities', listRecentActivities(database).then(setRecentActivities));
  }, [database]);

  // Review's "Edit details" opens a second form above this one, so on coming back the stored text counts.
  useFocusEffect(
    useCallback(() => {
      entries.current.typed = {};
      setTyped({});
    }, []),
  );

  const base = stored ? fieldsOf(stored) : prefilledFields(profile.get(), repeated);
  const fields = { ...base, ...typed };
  const latest = (): VisitFields => ({ ...base, ...entries.current.typed });
  const show = (name: FieldName, text: string): void => {
    entries.current.typed = { ...entries.current.typed, [name]: text };
    setTyped(entries.current.typed);
  };
  // On leaving by any way, and not at each key, so that nothing half typed is offered.
  const passOnCorrections = useEffectEvent(() => {
    const { typed, isProvisional } = entries.current;
    if (isProvisional) return;
    if (typed.activity !== undefined) offerActivity(services, typed.activity);
    correctDefaults(services, visitId, latest());
  });
  const isFocused = useIsFocused();
  useEffect(() => (isFocused ? () => passOnCorrections() : undefined), [isFocused]);

  const store = (): Promise<boolean> =>
    attempt('save the draft', () => saveFields(services, visitId, () => entries.current));

  return {
    fields,
    recentActivities,
    problemOf: (name) => (judged.includes(name) ? fieldProblem : overflowProblem)(name, fields[name]),
    change(name, text) {
      show(name, text);
      store();
    },
    leave(name) {
      const tidy = tidyField(name, latest()[name]);
      show(name, tidy);
      if (tidy !== '') setJudged((names) => [...names, name]);
    },
    check() {
      setJudged(FIELD_NAMES);
      return firstInvalidField(latest());
    },
    async save() {
      if (isNew && holdsNothingTyped(latest(), BLANK_FIELDS)) {
        notify('Nothing to save yet');
        return false;
      }
      entries.current.isProvisional = false;
      if (!(await store())) return false;
      offerActivity(services, latest().activity);
      offerFirstDefaults(services, visitId, latest());
      return true;
    },
  };
}
