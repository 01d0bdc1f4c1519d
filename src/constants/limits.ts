export const MAX_PHOTOS = 6;
export const PHOTO_LIMIT_MESSAGE = `Limit of ${MAX_PHOTOS} photos reached`;
export const MAX_CAPTION_LENGTH = 200;
/** What any input takes, in UTF-16 units: five times the longest field, so that a long text can be cut down in place. */
export const MAX_INPUT_LENGTH = 5_000;

export const FIX_MAX_AGE_MS = 30_000;
export const FIX_WAIT_MS = 20_000;
export const WEAK_ACCURACY_M = 50;
export const FAR_DISTANCE_M = 100;
/** Groups of photos further apart than this are different sites. */
export const OTHER_SITE_M = 500;
export const MAX_SITE_WIDTH_M = 1_000;
export const ADDRESS_TIMEOUT_MS = 5_000;

/** iOS crops a photo to the camera's view and Android does not; at 3:4 both save what is shown. */
export const PHONE_FRAME = { width: 3, height: 4 };
export const STAMPED_EDGE_PX = 2048;
export const THUMBNAIL_EDGE_PX = 480;
export const JPEG_QUALITY = 0.85;
/** Above the 200 MP of the largest phone sensors. */
export const MAX_MEGAPIXELS = 250;

/** A visit with six 12 MP photos, five retakes and its copies in the gallery takes about half of this. */
export const LOW_SPACE_WARNING_BYTES = 100_000_000;
