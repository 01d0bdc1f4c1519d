import { writeFileSync } from 'node:fs';
import fc from 'fast-check';
import { faultsIn, newTally, PhotoLost } from './run';
import { runSequence, sequence } from './sequences';

// One core's share of `npm run soak`. It runs under Jest, which holds the fakes in place.

const BATCH = 20;
const { seed, faults, resultFile } = JSON.parse(process.env.SOAK!);

test(
  'soak',
  async () => {
    const result = { ...newTally(), sequences: 0, lost: 0, failures: [] as string[] };
    for (let batch = 0; faultsIn(result) < faults && result.failures.length < 5; batch += 1) {
      for (const sample of fc.sample(sequence, { seed: seed * 10_007 + batch, numRuns: BATCH })) {
        result.sequences += 1;
        await runSequence(sample, result).catch((error) => {
          result.lost += error instanceof PhotoLost ? error.names.length : 0;
          result.failures.push(`${error.stack}\n${JSON.stringify(sample)}`);
        });
      }
    }
    writeFileSync(resultFile, JSON.stringify(result));
  },
  24 * 3600_000,
);
