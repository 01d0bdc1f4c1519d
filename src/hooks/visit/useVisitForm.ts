import { useEffect, useRef, useState } from 'react';
import { useNotices } from '@/contexts/NoticeContext';
import { useServices } from '@/contexts/ServicesContext';
import {
  BLANK_FIELDS,
  FIELD_NAMES,
  fieldProblem,
  fieldsOf,
  firstInvalidField,
  tidyField,
  type FieldName,
} from '@/rules/visit/visitFields';
import { bestEffort } from '@/services/shared/errorLog';
import { listRecentActivities, rememberActivity } from '@/services/storage/queries';
import { saveFields } from '@/services/visit/drafts';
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
  save: () => Promise<boolean>;
}

/** Every change is stored as it is typed. A new visit exists from its first change. */
export function useVisitForm(visitId: string, stored: Visit | undefined): VisitForm {
  const { visits, profile, database } = useServices();
  const { attempt, notify } = useNotices();
  const [fields, setFields] = useState((): VisitFields => {
    const { name: inspectorName, pfNumber, branchCode } = profile.get();
    return stored ? fieldsOf(stored) : { ...BLANK_FIELDS, inspectorName, pfNumber, branchCode };
  });
  const latest = useRef(fields);
  const [judged, setJudged] = useState<FieldName[]>([]);
  const [recentActivities, setRecentActivities] = useState<string[]>([]);

  useEffect(() => {
    bestEffort('read the recent activities', listRecentActivities(database).then(setRecentActivities));
  }, [database]);

  const show = (name: FieldName, text: string): void => {
    latest.current = { ...latest.current, [name]: text };
    setFields(latest.current);
  };
  const isBlank = (name: FieldName): boolean => tidyField(name, latest.current[name]) === '';
  const store = (): Promise<boolean> =>
    attempt('save the draft', () => saveFields(visits, visitId, () => latest.current));

  return {
    fields,
    recentActivities,
    problemOf: (name) => (judged.includes(name) ? fieldProblem(name, fields[name]) : null),
    change(name, text) {
      show(name, text);
      if (stored || !FIELD_NAMES.every(isBlank)) store();
    },
    leave(name) {
      show(name, tidyField(name, latest.current[name]));
      if (!isBlank(name)) setJudged((names) => [...names, name]);
    },
    check() {
      setJudged(FIELD_NAMES);
      return firstInvalidField(latest.current);
    },
    async save() {
      if (!stored && FIELD_NAMES.every(isBlank)) {
        notify('Nothing to save yet');
        return false;
      }
      const activity = tidyField('activity', latest.current.activity);
      if (!fieldProblem('activity', activity))
        bestEffort('remember the activity', rememberActivity(database, activity));
      return store();
    },
  };
}
