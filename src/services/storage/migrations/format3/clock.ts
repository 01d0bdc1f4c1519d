// Format 2 kept a clock's error only on photos with GPS time. It becomes a span of their visit, and the
// visit's other photos may have been dated by that clock.
export const CLOCK = `
  ALTER TABLE visits ADD COLUMN clock TEXT NOT NULL DEFAULT '{"spans":[],"events":{}}';
  ALTER TABLE photos ADD COLUMN clockSpanId TEXT;
  ALTER TABLE photos ADD COLUMN timeError TEXT;
  UPDATE photos SET stampedFrom = json_set(stampedFrom, '$.timeError', NULL);

  UPDATE visits SET clock = json_set(clock, '$.spans[0]', json_object(
      'id', 'format 2', 'from', wall, 'to', wall, 'errorMs', errorMs,
      'followsPause', json('true'), 'isAgreed', json('false')))
    FROM (SELECT visitId, max(seq), clockErrorMs AS errorMs, 1000 * unixepoch(capturedAt) + clockErrorMs AS wall
      FROM photos WHERE clockErrorMs IS NOT NULL GROUP BY visitId)
    WHERE id = visitId;

  UPDATE photos SET timeError = json_object('errorMs', errorMs, 'isSure', json('false'))
    FROM (SELECT id AS owner, json_extract(clock, '$.spans[0].errorMs') AS errorMs FROM visits WHERE errorMs)
    WHERE visitId = owner AND clockErrorMs IS NULL`;
