// Both measures changed their scale. A draft's photos are checked again, and an accepted warning stays accepted.
export const QUALITY = 'UPDATE photos SET brightness = NULL, sharpness = NULL';
