import assert from 'node:assert/strict';
import fc from 'fast-check';
import { faultsIn, type Tally } from './faults';
import { Run, STEPS, type Turn } from './run';

const KINDS = Object.keys(STEPS) as Turn['kind'][];

const turn = fc
  .record({
    kind: fc.constantFrom(
      ...KINDS,
      'capture',
      'capture',
      'retake',
      'delete',
      'restore',
      'move',
      'mark',
      'share',
    ),
    pick: fc.nat(59),
    holdsStamps: fc.constantFrom(false, false, false, true),
    remounts: fc.constantFrom(false, false, false, true),
    fault: fc.constantFrom(null, 'kill', 'kill', 'kill', 'kill', 'fail', 'fail', 'fail', 'full'),
    share: fc.nat(99),
    restartKilledAt: fc.option(fc.nat(6), { nil: undefined, freq: 2 }),
  })
  .map(({ fault, share, ...rest }): Turn => {
    const at = Math.floor((share / 100) * STEPS[rest.kind]);
    return { ...rest, fault: fault ? { kind: fault, at } : undefined };
  });

export const sequence = fc.noBias(
  fc.record({ opening: fc.nat(6), turns: fc.array(turn, { minLength: 8, maxLength: 18 }) }),
);

/** Every sequence injects a fault: one whose own all missed ends with a kill that cannot. */
export async function runSequence({ opening, turns }: { opening: number; turns: Turn[] }, tally: Tally) {
  const before = faultsIn(tally);
  const run = await Run.begin(tally);
  for (let pick = 0; pick < opening; pick += 1) await run.perform({ kind: 'capture', pick });
  for (const next of turns) await run.perform(next);
  if (faultsIn(tally) === before)
    await run.perform({ kind: 'fromFormat1', pick: 0, fault: { kind: 'kill', at: 2 } });
  await run.finish();
  assert.ok(faultsIn(tally) > before);
}
