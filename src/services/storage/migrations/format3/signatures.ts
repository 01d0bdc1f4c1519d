// A signature now covers the signer and the addresses too. Earlier ones are taken to cover the present ones.
export const SIGNATURES = `
  UPDATE visits SET signedContent = json_object(
    'fields', json(json_extract(signedContent, '$.fields')),
    'signer', CASE WHEN isSignerTyped THEN signerName END,
    'photos', json((
      SELECT json_group_array(json_object('id', photoId, 'caption', caption, 'landmark', landmark, 'address', address))
      FROM (
        SELECT json_extract(value, '$[0]') AS photoId, json_extract(value, '$[1]') AS caption, landmark, address
        FROM json_each(visits.signedContent, '$.photos') AS signed
        LEFT JOIN photos ON photos.id = json_extract(value, '$[0]')
        ORDER BY signed.key))))
  WHERE signedContent IS NOT NULL`;
