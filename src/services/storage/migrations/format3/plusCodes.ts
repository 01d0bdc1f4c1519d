// These would be stamped with a plus code, or with the comma that followed one. They are looked up again.
export const PLUS_CODES = `
  DELETE FROM geoCache
  WHERE address GLOB '*[2-9C-X][2-9C-X][2-9C-X][2-9C-X]+[2-9C-X][2-9C-X]*' OR address GLOB '[،-]*'`;
