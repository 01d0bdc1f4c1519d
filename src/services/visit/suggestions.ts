import { correctedDefaults, firstDefaults } from '@/rules/visit/defaults';
import { fieldProblem, tidyField } from '@/rules/visit/visitFields';
import { bestEffort } from '@/services/shared/errorLog';
import type { StorageServices } from '@/services/storage/openStorage';
import { rememberActivity } from '@/services/storage/queries';
import type { VisitFields } from '@/types/visit.types';

// What one form offers to later ones. The database itself drops a chip that no visit has any more.

export function offerActivity({ database }: StorageServices, typed: string): void {
  const activity = tidyField('activity', typed);
  if (!fieldProblem('activity', activity))
    bestEffort('remember the activity', rememberActivity(database, activity));
}

export function offerFirstDefaults({ profile }: StorageServices, visitId: string, fields: VisitFields): void {
  const defaults = firstDefaults(profile.get(), fields);
  if (defaults) bestEffort('save the first defaults', profile.change({ ...defaults, defaultsFrom: visitId }));
}

export function correctDefaults({ profile }: StorageServices, visitId: string, fields: VisitFields): void {
  const corrections = correctedDefaults(profile.get(), visitId, fields);
  if (corrections) bestEffort('correct the defaults', profile.change(corrections));
}
