import { shown } from '../field';
import { phone, storedPaths } from '../phone/state';

export interface Fault {
  kind: 'kill' | 'fail' | 'full';
  /** A storage step, counted from the action's first. */
  at: number;
}

export class PhotoLost extends Error {
  constructor(readonly names: string[]) {
    super(`Lost ${names}`);
  }
}

export const newTally = () => ({
  kill: 0,
  fail: 0,
  full: 0,
  remounts: 0,
  byAction: {} as Record<string, number>,
});
export type Tally = ReturnType<typeof newTally>;
export const faultsIn = ({ kill, fail, full }: Tally) => kill + fail + full;

export function count(tally: Tally, fault: Fault['kind'], action: string) {
  tally[fault] += 1;
  tally.byAction[action] = (tally.byAction[action] ?? 0) + 1;
}

export const storedOriginals = () =>
  storedPaths()
    .filter((path) => path.endsWith('original.jpg'))
    .map((path) => shown(path).name);

/** Returns the way to tell whether the fault has happened. */
export function arm({ kind, at }: Fault, bytesAStep = 60) {
  if (kind === 'full') {
    const refused = phone.refusedWrites;
    // From no room at all to room for about all that the action writes.
    phone.freeBytes = at < 3 ? 0 : at * bytesAStep;
    return () => phone.refusedWrites > refused;
  }
  const step = phone.steps.length + at;
  phone.fault = { kind, at: step };
  return () => phone.steps.length > step;
}
