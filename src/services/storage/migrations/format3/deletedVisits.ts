// Only the id is kept, which is random. A form that is still open then cannot bring its visit back.
export const DELETED_VISITS = `
  CREATE TABLE deletedVisits (id TEXT PRIMARY KEY) WITHOUT ROWID;
  INSERT INTO deletedVisits SELECT id FROM visits WHERE status = 'erasing';

  CREATE TRIGGER deletion_is_remembered AFTER UPDATE OF status ON visits WHEN NEW.status = 'erasing'
  BEGIN INSERT INTO deletedVisits VALUES (NEW.id); END;

  CREATE TRIGGER deleted_visit_never_returns BEFORE INSERT ON visits
  WHEN NEW.id IN (SELECT id FROM deletedVisits)
  BEGIN SELECT RAISE(ABORT, 'the visit was deleted'); END`;
