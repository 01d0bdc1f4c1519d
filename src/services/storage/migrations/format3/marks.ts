// Earlier formats stored an address only together with its stamp, so each of their stamps is up to date.
export const MARKS = `
  ALTER TABLE photos ADD COLUMN marks TEXT NOT NULL DEFAULT '{"turns":0,"shapes":[]}';
  ALTER TABLE photos ADD COLUMN stampedFrom TEXT;
  UPDATE photos SET stampedFrom = json_object('landmark', landmark, 'address', address, 'marks', json(marks))
  WHERE stampedPath IS NOT NULL;

  CREATE TRIGGER finalized_photos_keep_their_marks BEFORE UPDATE ON photos
  WHEN OLD.marks IS NOT NEW.marks AND (SELECT status FROM visits WHERE id = OLD.visitId) = 'finalized'
  BEGIN SELECT RAISE(ABORT, 'the visit is finalized'); END`;
