// Earlier formats did not note which photos a PDF shows, nor that a photo was shared.
export const SENT_COPIES = `
  ALTER TABLE visits ADD COLUMN withheldPdfs TEXT NOT NULL DEFAULT '[]';
  ALTER TABLE photos ADD COLUMN sentCopies TEXT NOT NULL DEFAULT '[{"way":"pdf","hidden":[],"pdfPath":null}]';
  UPDATE photos SET sentCopies = json_insert(sentCopies, '$[#]', json_object(
    'way', CASE galleryAssetId WHEN 'download' THEN 'download' ELSE 'gallery' END, 'hidden', json_array(), 'pdfPath', NULL))
  WHERE galleryAssetId IS NOT NULL`;
