import isEqual from 'lodash/isEqual';
import { isEventUnsure } from '@/rules/location/visitTimes';
import { signedSiteCheck } from '@/rules/report/signedContent';
import { livePhotos } from '@/rules/review/slots';
import { isLinked } from '@/rules/visit/repeat';
import { accountKey } from '@/rules/visit/account';
import type { EarlierSite, History } from '@/types/repeat.types';
import type { Visit, VisitRecord } from '@/types/visit.types';
import type { Sql } from './database';
import { selectRecord } from './visitRows';

// The visit that was signed against counts while it is reopened too, so that reopening it costs no signature.
export const ACCOUNT_SITES = `
  SELECT id, createdAt, createdOffset, clock,
    (SELECT json_group_array(json_object('lat', lat, 'lon', lon, 'accuracyM', accuracyM, 'mocked', mocked))
     FROM photos WHERE visitId = visits.id AND slot > 0) AS photos
  FROM visits INDEXED BY account_visits
  WHERE accountKey = ? AND (status = 'finalized' OR (status = 'draft' AND id = ?))
    AND seq < (SELECT seq FROM visits WHERE id = ?)
  ORDER BY seq DESC`;

type VisitStart = Pick<Visit, 'id' | 'createdAt' | 'createdOffset' | 'clock'>;

const startOf = (visit: VisitStart): Omit<EarlierSite, 'photos'> => ({
  id: visit.id,
  started: { at: visit.createdAt, tzOffset: visit.createdOffset },
  isStartUnsure: isEventUnsure(visit, 'started'),
});

async function selectAccountSites(sql: Sql, visit: Visit): Promise<EarlierSite[]> {
  const key = accountKey(visit.loanAccountNo);
  if (key === null || visit.status !== 'draft') return [];
  const signed = signedSiteCheck(visit);
  const rows = await sql.getAllAsync<Record<keyof VisitStart | 'photos', string>>(ACCOUNT_SITES, [
    key,
    signed && 'visitId' in signed ? signed.visitId : null,
    visit.id,
  ]);
  return rows.map((row) => ({
    ...startOf({ ...row, clock: JSON.parse(row.clock) }),
    photos: JSON.parse(row.photos),
  }));
}

async function selectHistory(sql: Sql, visit: Visit): Promise<History> {
  const last = visit.repeatedVisitId && isLinked(visit) && (await selectRecord(sql, visit.repeatedVisitId));
  if (!last) return { repeated: null, ofAccount: await selectAccountSites(sql, visit) };
  return { repeated: { ...startOf(last.visit), photos: livePhotos(last.photos) }, ofAccount: [] };
}

/** The same record if its history is up to date. */
export async function withHistory(sql: Sql, record: VisitRecord): Promise<VisitRecord> {
  const history = await selectHistory(sql, record.visit);
  return isEqual(history, record.history) ? record : { ...record, history };
}

/** Whether a visit's own change calls for another history. */
export const asksAnew = (before: Visit | undefined, after: Visit): boolean =>
  before?.loanAccountNo !== after.loanAccountNo || before.status !== after.status;

/** Whether a change to the visit `otherId` can show in the history of `visit`. */
export const canDependOn = (visit: Visit, otherId: string): boolean =>
  visit.repeatedVisitId === otherId || (visit.status === 'draft' && visit.id !== otherId);
