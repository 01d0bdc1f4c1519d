import type { Sql } from '@/services/storage/database';
import { DELETED_VISITS } from './format3/deletedVisits';
import { ACTIVITIES } from './format3/activities';
import { CLOCK } from './format3/clock';
import { ISSUED_PDFS } from './format3/issuedPdfs';
import { MARKS } from './format3/marks';
import { NAMES } from './format3/names';
import { NEEDS_HIDING } from './format3/needsHiding';
import { PLUS_CODES } from './format3/plusCodes';
import { QUALITY } from './format3/quality';
import { REPEATS } from './format3/repeats';
import { SEARCH_FOLDING } from './format3/searchFolding';
import { SIGNATURES } from './format3/signatures';
import { SENT_COPIES } from './format3/sentCopies';

// SQL only, so that no later change to a rule can change what this migration stores.
const STEPS = [
  NAMES,
  SIGNATURES,
  DELETED_VISITS,
  SEARCH_FOLDING,
  MARKS,
  CLOCK,
  PLUS_CODES,
  REPEATS,
  SENT_COPIES,
  NEEDS_HIDING,
  QUALITY,
  ACTIVITIES,
  ISSUED_PDFS,
];

export async function toFormat3(sql: Sql): Promise<void> {
  for (const statements of STEPS) await sql.execAsync(statements);
}
