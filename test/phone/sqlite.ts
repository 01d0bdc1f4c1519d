import { readFileSync } from 'node:fs';
import { TextDecoder } from 'node:util';
import initSqlJs, { type Database, type SqlJsStatic, type Statement } from 'sql.js';
import { Platform } from 'react-native';
import { lacksRoomFor, phone, requireAlive, storageStep } from './state';

const JOURNAL_BYTES = 50;

let engine: SqlJsStatic;
let database: Database;
let connection = 0;
const statements = new Map<string, Statement>();

/** Real SQLite: empty, or holding the file `bytes`. */
export async function resetDatabase(bytes?: Uint8Array) {
  // sql.js would use Expo's polyfill, which is many times slower.
  Object.assign(globalThis, { TextDecoder });
  engine ??= await initSqlJs({ wasmBinary: readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm')) });
  statements.clear();
  database?.close();
  database = new engine.Database(bytes);
}

export function databaseBytes() {
  statements.clear();
  return database.export();
}

export const runScript = (source: string) => void database.exec(source);

export function rows(source: string, params: unknown[] = []): Record<string, any>[] {
  const statement = statements.get(source) ?? database.prepare(source);
  if (!source.startsWith('PRAGMA')) statements.set(source, statement);
  statement.bind(params.map((value) => (typeof value === 'boolean' ? Number(value) : value)));
  const found = [];
  while (statement.step()) found.push(statement.getAsObject());
  return found;
}

/** Android hands out one native database for a name, and closes it when any of its wrappers is collected. */
export function collectUnusedWrappers() {
  if (Platform.OS === 'android' && phone.sharedConnections > 1) connection += 1;
}

export async function openDatabaseAsync(_name?: string, { useNewConnection = false } = {}) {
  phone.databaseOpenings += 1;
  if (!useNewConnection) phone.sharedConnections += 1;
  // As for a new process: what was not committed is gone, and foreign keys are off.
  try {
    database.exec('ROLLBACK');
  } catch {}
  database.exec('PRAGMA foreign_keys = OFF');
  const own = (connection += 1);
  const call =
    (isWrite: boolean, run: (source: string, params?: unknown[]) => unknown) =>
    async (source: string, params?: unknown[]) => {
      await null;
      requireAlive();
      if (own !== connection) throw new Error('the connection is closed');
      if (isWrite && source !== 'ROLLBACK') storageStep(source.trim().split(/\s/, 1)[0]);
      // Any change needs room for the journal, a deletion too.
      if (/^\s*(INSERT|REPLACE|UPDATE|DELETE|ALTER|CREATE)/.test(source) && lacksRoomFor(JOURNAL_BYTES)) {
        throw new Error('database or disk is full');
      }
      return run(source, params);
    };
  return {
    execAsync: call(true, (source) => void database.exec(source)),
    runAsync: call(true, rows),
    getAllAsync: call(false, rows),
    getFirstAsync: call(false, (source, params) => rows(source, params)[0] ?? null),
  };
}
