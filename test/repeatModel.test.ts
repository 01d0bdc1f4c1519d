import fc from 'fast-check';
import { atEveryStep } from './field';
import { newTally } from './model/faults';
import {
  allOf,
  expectSoundReport,
  expectTruePairs,
  linkedSequence,
  restarted,
  runLinkedSequence,
} from './model/linkedVisits';
import { NEW, OLD, twoVisits } from './repeats';

test('whatever is done to one visit, and however it fails, the other stays as it was and the pairs stay true', async () => {
  const tally = newTally();
  const property = fc.asyncProperty(linkedSequence, (turns) => runLinkedSequence(turns, tally));
  await fc.assert(property, { seed: 1, numRuns: 25 });
  expect(Math.min(tally.kill, tally.fail, tally.full)).toBeGreaterThan(2);
}, 300_000);

test('finalizing with pairs survives a kill or a failed write at every storage step', async () => {
  await atEveryStep(async (arm) => {
    const first = await twoVisits(1);
    const old = allOf(OLD);
    arm();
    await first.reports.finalize(NEW);
    const app = await restarted();
    await expectSoundReport(app);
    await expectTruePairs(app, new Set());
    expect(allOf(OLD)).toEqual(old);
  });
}, 300_000);
