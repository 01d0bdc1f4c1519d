/** How long an Undo is offered. */
export const UNDO_MS = 10_000;
/** Any other notice stays for a glance, and for the time to read it. */
export const GLANCE_MS = 2_500;
export const READING_MS_PER_CHARACTER = 70;
