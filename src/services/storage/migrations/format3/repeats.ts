// No foreign key: deleting the earlier visit must change nothing in the later one's rows. `accountKey` is filled
// with the search text.
export const REPEATS = `
  ALTER TABLE visits ADD COLUMN repeatedVisitId TEXT;
  ALTER TABLE visits ADD COLUMN repeatedAccountNo TEXT;
  ALTER TABLE visits ADD COLUMN printedHistory TEXT;
  ALTER TABLE visits ADD COLUMN earlierPhotosPrinted TEXT NOT NULL DEFAULT '[]';
  ALTER TABLE visits ADD COLUMN accountKey TEXT;
  ALTER TABLE photos ADD COLUMN pairedWith TEXT;

  CREATE INDEX account_visits ON visits (accountKey) WHERE accountKey IS NOT NULL;
  CREATE INDEX repeat_visits ON visits (repeatedVisitId) WHERE repeatedVisitId IS NOT NULL`;
