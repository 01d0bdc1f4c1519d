import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';
import { nameOf } from '@/rules/shared/paths';
import { formatDay, formatMinute } from '@/rules/shared/time';
import type { IssuedPdf, Visit } from '@/types/visit.types';

// The promise: every PDF that finalized a visit is one revision, in the order made, and nothing else is.

/** `20270106_1042`. Every version has named a PDF by the minute that is printed on it. */
const minuteOf = (path: string): string => nameOf(path).slice(-17, -4);

/** `06 Jan 2027 10:42` */
function printedTimeOf(path: string): string {
  const at = minuteOf(path).replace(/(....)(..)(..)_(..)(..)/, '$1-$2-$3T$4:$5:00Z');
  const moment = { at, tzOffset: '+00:00' };
  return `${formatDay(moment)} ${formatMinute(moment)}`;
}

/**
 * Oldest first. Formats 1 and 2 noted only a visit's current PDF, so the others are known by `storedPaths` alone:
 * not whether they were signed, nor which of one minute came first.
 */
export function issuedPdfsOf({ issuedPdfs }: Visit, storedPaths: string[]): IssuedPdf[] {
  if (issuedPdfs.at(-1)?.revision) return issuedPdfs;
  const unnoted = storedPaths.filter((path) => !issuedPdfs.some((pdf) => pdf.path === path));
  const isTied = (path: string): boolean =>
    unnoted.some((other) => other !== path && minuteOf(other) === minuteOf(path));
  return [
    ...sortBy(unnoted, minuteOf).map((path, index) => ({
      path,
      revision: isTied(path) ? null : index + 1,
      isSigned: null,
    })),
    ...issuedPdfs.map((pdf) => ({ ...pdf, revision: unnoted.length + 1 })),
  ];
}

export function withNextPdf(earlier: IssuedPdf[], path: string, isSigned: boolean): IssuedPdf[] {
  return [...earlier, { path, revision: earlier.length + 1, isSigned }];
}

/** What the latest report calls itself. A first one says nothing. */
export const revisionName = ({ issuedPdfs }: Visit): string | null =>
  issuedPdfs.length > 1 ? `Revision ${issuedPdfs.length}` : null;

export function replacementText(visit: Visit): string | null {
  const replaced = visit.issuedPdfs.at(-2);
  return replaced
    ? `${revisionName(visit)}, replacing the report dated ${printedTimeOf(replaced.path)}`
    : null;
}

/** Leaves out what is not known. */
export function issuedPdfText({ path, revision, isSigned }: IssuedPdf): string {
  const signing = isSigned === null ? null : isSigned ? 'Signed' : 'Not signed';
  return compact([revision && `Revision ${revision}`, printedTimeOf(path), signing]).join(' · ');
}
