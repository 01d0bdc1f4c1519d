import { execFile } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { parseArgs, promisify } from 'node:util';
import mergeWith from 'lodash/mergeWith';

// Runs the model test's sequences on every core until enough faults have really been injected.

interface Result {
  kill: number;
  fail: number;
  full: number;
  remounts: number;
  byAction: Record<string, number>;
  sequences: number;
  lost: number;
  failures: string[];
}

const FOLDER = 'build/soak';
// Jest keeps every call of its own mocks, so a worker takes a share and is then replaced.
const FAULTS_A_SHARE = 5_000;

function wholeNumber(name: string, text: string): number {
  if (!/^\d{1,9}$/.test(text)) throw new Error(`The ${name} must be a whole number, not "${text}"`);
  return Number(text);
}

async function runShare(seed: number, share: number, faults: number): Promise<Result> {
  const resultFile = `${FOLDER}/${share}.json`;
  const platform = share % 2 ? 'ios' : 'android';
  const args = ['--runInBand', '--testMatch', '**/soakWorker.ts', '--selectProjects', platform];
  const env = { ...process.env, SOAK: JSON.stringify({ seed: seed * 1_009 + share, faults, resultFile }) };
  await promisify(execFile)(process.execPath, [require.resolve('jest/bin/jest'), ...args], { env });
  return JSON.parse(readFileSync(resultFile, 'utf8')) as Result;
}

function added(a: unknown, b: unknown): unknown {
  if (typeof a === 'number') return a + Number(b);
  return Array.isArray(a) ? a.concat(b) : undefined;
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { seed: { type: 'string' }, faults: { type: 'string', default: '100000' } },
  });
  const seed = wholeNumber('seed', values.seed ?? positionals[0] ?? '1');
  const faults = wholeNumber('number of faults', values.faults);
  const cores = availableParallelism();
  const shares = cores * Math.max(1, Math.ceil(faults / cores / FAULTS_A_SHARE));
  mkdirSync(FOLDER, { recursive: true });
  console.log(`Seed ${seed}: ${faults} faults on ${cores} cores…`);

  const results: Result[] = [];
  const work = async (_: unknown, core: number): Promise<void> => {
    for (let share = core; share < shares; share += cores) {
      results.push(await runShare(seed, share, Math.ceil(faults / shares)));
      console.log(`${results.length} of ${shares} shares done`);
    }
  };
  await Promise.all(Array.from({ length: cores }, work));

  const total = results.reduce((sum, result) => mergeWith(sum, result, added));
  const { kill, fail, full, failures } = total;
  for (const failure of failures) console.log(`\n${failure}`);
  console.log(`\n${total.sequences} sequences, with ${total.remounts} second mounts`);
  console.log(
    `Faults injected: ${kill + fail + full} (${kill} kills, ${fail} failed writes, ${full} full disks)`,
  );
  console.log(
    `By action: ${Object.entries(total.byAction)
      .map((entry) => entry.join(' '))
      .join(', ')}`,
  );
  console.log(`Photos lost: ${total.lost}\nSequences that differed from the model: ${failures.length}`);
  process.exitCode = failures.length > 0 ? 1 : 0;
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
