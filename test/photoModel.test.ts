import fc from 'fast-check';
import { newTally } from './model/faults';
import { Run, STEPS, type Turn } from './model/run';
import { runSequence, sequence } from './model/sequences';

const KINDS = Object.keys(STEPS) as Turn['kind'][];

test('random sequences with kills, failed writes, a full disk and stamps in progress match the model', async () => {
  const tally = newTally();
  const property = fc.asyncProperty(sequence, (sample) => runSequence(sample, tally));
  await fc.assert(property, { seed: process.env.EXPO_OS === 'ios' ? 1 : 2, numRuns: 200 });
  expect(Object.keys(tally.byAction).sort()).toEqual([...KINDS, 'restart'].sort());
  expect(Math.min(tally.kill, tally.fail, tally.full, tally.remounts)).toBeGreaterThan(50);
}, 600_000);

test.each(KINDS)('%s survives a kill or a failed write at every storage step', async (kind) => {
  for (const fault of ['kill', 'fail'] as const) {
    let at = 0;
    for (let wasHit = true; wasHit; at += 1) {
      const run = await Run.begin();
      for (const opening of ['capture', 'capture', 'capture', 'caption', 'retake', 'delete'] as const) {
        await run.perform({ kind: opening, pick: 1 });
      }
      if (kind === 'check') await run.perform({ kind: 'fromFormat1', pick: 0 });
      wasHit = await run.perform({ kind, pick: 2, fault: { kind: fault, at } });
      await run.finish();
    }
    // Random faults fall within STEPS, and would never reach a later step.
    expect(at - 1).toBeLessThanOrEqual(STEPS[kind]);
    expect(at).toBeGreaterThan(1);
  }
});
