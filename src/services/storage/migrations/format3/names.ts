export const NAMES = 'ALTER TABLE photos RENAME COLUMN isHintDismissed TO isQualityAccepted';
