// The revision is left open, since only a visit's folder tells how many PDFs came before its current one.
export const ISSUED_PDFS = `
  ALTER TABLE visits ADD COLUMN issuedPdfs TEXT NOT NULL DEFAULT '[]';
  UPDATE visits SET issuedPdfs = json_array(json_object(
    'path', pdfPath, 'revision', NULL, 'isSigned', json(CASE WHEN signaturePath IS NULL THEN 'false' ELSE 'true' END)))
  WHERE pdfPath IS NOT NULL`;
