import { writeFileSync } from 'node:fs';
import fc from 'fast-check';
import { faultsIn, newTally, PhotoLost, type Tally } from './faults';
import { linkedSequence, runLinkedSequence } from './linkedVisits';
import { runSequence, sequence } from './sequences';

// One core's share of `npm run soak`. It runs under Jest, which holds the fakes in place.

const BATCH = { single: 20, linked: 4 };
const { seed, faults, resultFile } = JSON.parse(process.env.SOAK!);

test(
  'soak',
  async () => {
    const result = { ...newTally(), sequences: 0, lost: 0, failures: [] as string[] };
    const runAll = async <T>(samples: T[], run: (sample: T, tally: Tally) => Promise<void>) => {
      for (const sample of samples) {
        result.sequences += 1;
        await run(sample, result).catch((error) => {
          result.lost += error instanceof PhotoLost ? error.names.length : 0;
          result.failures.push(`${error.stack}\n${JSON.stringify(sample)}`);
        });
      }
    };
    for (let batch = seed * 10_007; faultsIn(result) < faults && result.failures.length < 5; batch += 1) {
      await runAll(fc.sample(sequence, { seed: batch, numRuns: BATCH.single }), runSequence);
      await runAll(fc.sample(linkedSequence, { seed: batch, numRuns: BATCH.linked }), runLinkedSequence);
    }
    writeFileSync(resultFile, JSON.stringify(result));
  },
  24 * 3600_000,
);
