import { ADDRESS_TIMEOUT_MS } from '@/constants/limits';
import { placeKey } from '@/rules/location/coordinates';
import { isVague } from '@/rules/location/photoAddress';
import { bestEffort, logFailure } from '@/services/shared/errorLog';
import type { Database } from '@/services/storage/database';
import type { ProfileStore } from '@/services/storage/profileStore';
import type { VisitStore } from '@/services/storage/visitStore';
import type { LatLon, Place } from '@/types/place.types';
import { isOnline } from './connection';
import { cachePlace, findCachedPlace } from './placeCache';
import { reverseGeocode } from './reverseGeocode';

export type AddressMiss = 'lookupOff' | 'offline' | 'timeout' | 'error' | 'nothing';
export type FoundAddress = { outcome: 'found'; place: Place; source: 'online' | 'cache' };
export type AddressAnswer = FoundAddress | { outcome: AddressMiss };

export class AddressBook {
  private readonly underway = new Map<string, Promise<AddressAnswer>>();
  private readonly foundByThisCamera = new Set<string>();
  private deletionsBeforeThisCamera = 0;

  constructor(
    private readonly database: Database,
    private readonly profile: ProfileStore,
    private readonly visits: VisitStore,
  ) {}

  /** What was known before this moment counts as coming from the cache. */
  cameraOpened(): void {
    this.foundByThisCamera.clear();
    this.deletionsBeforeThisCamera = this.visits.deletions;
  }

  async cached(point: LatLon): Promise<FoundAddress | null> {
    const key = placeKey(point);
    const place = await findCachedPlace(this.database, key).catch((error) =>
      logFailure('read the address cache', error),
    );
    if (!place || isVague(place)) return null;
    return { outcome: 'found', place, source: this.foundByThisCamera.has(key) ? 'online' : 'cache' };
  }

  /** The cache, then the geocoder. The overlay and a photo at the same spot share one lookup. */
  find(point: LatLon): Promise<AddressAnswer> {
    const key = placeKey(point);
    const answer = this.underway.get(key) ?? this.lookUp(point, key).finally(() => this.underway.delete(key));
    this.underway.set(key, answer);
    return answer;
  }

  private async lookUp(point: LatLon, key: string): Promise<AddressAnswer> {
    // A photo's lookup can also begin after its visit is deleted, so deletions count from the camera's opening.
    const deletions = this.deletionsBeforeThisCamera;
    const mayBeOfDeletedVisit = (): boolean => this.visits.deletions > deletions;
    const known = await this.cached(point);
    if (known) return known;
    if (!this.profile.get().onlineLookup) return { outcome: 'lookupOff' };
    if (!(await isOnline())) return { outcome: 'offline' };

    let miss: AddressMiss = 'nothing';
    const onFailure = (failure: AddressMiss): void => void (miss = failure);
    const place = await reverseGeocode(point.lat, point.lon, { timeoutMs: ADDRESS_TIMEOUT_MS, onFailure });
    if (!place || isVague(place)) return { outcome: miss };
    this.foundByThisCamera.add(key);
    await bestEffort('cache an address', cachePlace(this.database, key, place, mayBeOfDeletedVisit));
    return { outcome: 'found', place, source: 'online' };
  }
}
