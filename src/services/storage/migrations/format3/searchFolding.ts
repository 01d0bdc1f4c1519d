// One row: the version of the folding that every stored search text is known to follow. None is, at first.
export const SEARCH_FOLDING = `
  CREATE TABLE searchFolding (version INTEGER NOT NULL);
  INSERT INTO searchFolding VALUES (0)`;
