import chunk from 'lodash/chunk';
import { searchText } from '@/rules/visit/search';
import type { Sql } from '@/services/storage/database';

const SCHEMA = `
  ALTER TABLE visits ADD COLUMN borrower TEXT NOT NULL DEFAULT '';
  ALTER TABLE visits ADD COLUMN signedContent TEXT;
  ALTER TABLE visits ADD COLUMN signedAt TEXT;
  ALTER TABLE visits ADD COLUMN signedOffset TEXT;
  ALTER TABLE visits ADD COLUMN isSignerTyped INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE visits ADD COLUMN pendingPdfPath TEXT;
  ALTER TABLE visits ADD COLUMN pdfCopiedTo TEXT;
  ALTER TABLE visits ADD COLUMN reportLayout INTEGER;
  ALTER TABLE visits ADD COLUMN searchText TEXT NOT NULL DEFAULT '';

  ALTER TABLE photos ADD COLUMN clockErrorMs INTEGER;
  ALTER TABLE photos ADD COLUMN zoom REAL NOT NULL DEFAULT 0;
  ALTER TABLE photos ADD COLUMN isFront INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE photos ADD COLUMN rank REAL NOT NULL DEFAULT 0;
  ALTER TABLE photos ADD COLUMN removalNo INTEGER;
  ALTER TABLE photos ADD COLUMN cleanPath TEXT;
  ALTER TABLE photos ADD COLUMN brightness REAL;
  ALTER TABLE photos ADD COLUMN sharpness REAL;
  ALTER TABLE photos ADD COLUMN isHintDismissed INTEGER NOT NULL DEFAULT 0;

  CREATE TRIGGER clock_error_never_changes BEFORE UPDATE ON photos
  WHEN OLD.clockErrorMs IS NOT NEW.clockErrorMs
  BEGIN SELECT RAISE(ABORT, 'a photo keeps its place and time'); END;

  -- Its removed photos may now be erased.
  DROP TRIGGER finalized_photos_stay_as_printed;
  CREATE TRIGGER finalized_photos_stay_as_printed BEFORE UPDATE ON photos
  WHEN (SELECT status FROM visits WHERE id = OLD.visitId) = 'finalized' AND (
    (OLD.slot, OLD.caption) IS NOT (NEW.slot, NEW.caption)
    OR (OLD.state = 'removed' AND NEW.state NOT IN ('removed', 'erasing'))
    OR (OLD.state = 'live' AND (OLD.landmark, OLD.address) IS NOT (NEW.landmark, NEW.address))
  )
  BEGIN SELECT RAISE(ABORT, 'the visit is finalized'); END`;

// A removed photo ranks with its lineage's live take, or else just before the photo now in its old slot.
const RANKS = `
  UPDATE photos SET
    removalNo = CASE WHEN state = 'removed' THEN seq END,
    rank = coalesce(slot, (
      SELECT coalesce(max(slot), max(formerSlot) - 0.5, 7) FROM photos AS takes
      WHERE takes.visitId = photos.visitId AND takes.lineageId = photos.lineageId))`;

// Format 1 dropped a signature at any change, so one that is there holds for the present content.
const SIGNATURES = `
  UPDATE visits SET
    isSignerTyped = signerName IS NOT inspectorName,
    signedContent = json_object(
      'fields', json_object(
        'inspectorName', inspectorName, 'pfNumber', pfNumber, 'branchCode', branchCode, 'activity', activity,
        'loanAccountNo', loanAccountNo, 'loanAmountText', loanAmountText, 'loanType', loanType, 'remarks', remarks),
      'photos', json((
        SELECT json_group_array(json_array(id, caption))
        FROM (SELECT id, caption FROM photos WHERE visitId = visits.id AND slot > 0 ORDER BY slot))))
  WHERE signaturePath IS NOT NULL`;

const LAYOUTS = 'UPDATE visits SET reportLayout = 1 WHERE pdfPath IS NOT NULL';

// The first lets a search read little but the text. The second finds the photos near a cached address.
const INDEXES = `
  CREATE INDEX visit_search ON visits (seq, searchText);
  CREATE INDEX photo_latitudes ON photos (lat)`;

const VISITS_AT_ONCE = 2_000;

/** SQLite itself can fold only the case of ASCII. */
async function fillSearchText(sql: Sql): Promise<void> {
  const visits = await sql.getAllAsync<{ seq: number; own: string; places: string }>(
    `SELECT seq, json_array(loanAccountNo, activity) AS own,
       (SELECT json_group_array(json_array(landmark, address)) FROM photos WHERE visitId = visits.id AND slot > 0) AS places
     FROM visits`,
  );
  for (const some of chunk(visits, VISITS_AT_ONCE)) {
    const texts = some.map(({ seq, own, places }) => [
      seq,
      searchText([...JSON.parse(own), ...JSON.parse(places).flat()]),
    ]);
    await sql.runAsync(
      "UPDATE visits SET searchText = json_extract(value, '$[1]') FROM json_each(?) WHERE seq = json_extract(value, '$[0]')",
      [JSON.stringify(texts)],
    );
  }
}

export async function toFormat2(sql: Sql): Promise<void> {
  for (const statements of [SCHEMA, RANKS, SIGNATURES, LAYOUTS]) await sql.execAsync(statements);
  await fillSearchText(sql);
  await sql.execAsync(INDEXES);
}
