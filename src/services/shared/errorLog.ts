import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { APP_VERSION } from '@/constants/version';
import { causeOf, storedCause } from '@/rules/shared/errorCause';
import { createQueue, settled } from '@/utils/async';
import { Refusal } from '@/utils/refusal';

// Kept apart from the database, whose failure to open is worth logging too.
const KEY = 'errorLog';
export const MAX_LOG_LINES = 100;

const inOrder = createQueue();
/** Lines that storage has not taken yet, as on a full disk. */
let unwritten: string[] = [];

const withoutTime = (line: string): string => line.slice(line.indexOf(' '));

/** A failure that repeats keeps one line, with its latest time, so that it cannot push the others out. */
function merged(earlier: string[], later: string[]): string[] {
  const repeated = new Set(later.map(withoutTime));
  return [...earlier.filter((line) => !repeated.has(withoutTime(line))), ...later].slice(-MAX_LOG_LINES);
}

async function storedLines(): Promise<string[]> {
  const lines = (await AsyncStorage.getItem(KEY))?.split('\n') ?? [];
  return lines.map((line) => line.replace(/\| ([^|]*)$/, (_, cause: string) => `| ${storedCause(cause)}`));
}

async function flush(): Promise<void> {
  const lines = unwritten;
  if (lines.length === 0) return;
  await AsyncStorage.setItem(KEY, merged(await storedLines(), lines).join('\n'));
  unwritten = unwritten.filter((line) => !lines.includes(line));
}

/** `action` ("save the photo") is the app's own text. A refusal is an answer, not a fault, and is left out. */
export function logFailure(action: string, error: unknown): void {
  if (error instanceof Refusal) return;
  const system = Platform.OS === 'web' ? 'web' : `${Platform.OS} ${Platform.Version}`;
  const line = `${new Date().toISOString()} | app ${APP_VERSION} | ${system} | ${action} | ${causeOf(error)}`;
  unwritten = merged(unwritten, [line]);
  settled(inOrder(flush));
}

/** For work that the next start repeats, or that nothing depends on. A failure is only logged. */
export function bestEffort(action: string, work: Promise<unknown>): Promise<void> {
  return work.then(
    () => undefined,
    (error) => logFailure(action, error),
  );
}

/** Oldest first. */
export function readErrorLog(): Promise<string[]> {
  return inOrder(async () => merged(await storedLines(), unwritten));
}
