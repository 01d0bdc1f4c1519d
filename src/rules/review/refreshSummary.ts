import groupBy from 'lodash/groupBy';

export interface RefreshResult {
  slot: number;
  /** Why the photo still has no address, or null if it has one now. */
  miss: string | null;
}

/** "Photo 2", "Photos 2 and 5", "Photos 1, 2 and 5" */
function photosText(results: RefreshResult[]): string {
  const slots = results.map(({ slot }) => slot);
  const last = slots.pop();
  return slots.length === 0 ? `Photo ${last}` : `Photos ${slots.join(', ')} and ${last}`;
}

/** Says how many photos got their address, and names those that did not with the reason for each. */
export function refreshSummary(results: RefreshResult[]): string {
  const missed = results.filter(({ miss }) => miss !== null);
  const found = results.length - missed.length;
  const added =
    results.length === 1 ? 'Address added.' : `Address added to ${found} of ${results.length} photos.`;
  const reasons = Object.entries(groupBy(missed, 'miss')).map(
    ([miss, group]) => `${photosText(group)}: ${miss}`,
  );
  return [...(found > 0 ? [added] : []), ...reasons].join(' ');
}
