import isEqual from 'lodash/isEqual';
import { ADDRESS_REACH_M } from '@/constants/camera';
import { metresBetween, placeKey } from '@/rules/location/coordinates';
import { logFailure } from '@/services/shared/errorLog';
import type { LatLon } from '@/types/place.types';
import { createObservable } from '@/utils/observable';
import type { AddressAnswer, AddressBook, AddressMiss, FoundAddress } from './addressBook';
import { onConnectionChange } from './connection';
import type { Locator } from './locator';

// GPS jitter keeps changing the cache key, which is only 11 m wide.
const LOOKUP_INTERVAL_MS = 4_000;
const LONGEST_PAUSE_MS = 30_000;

export type ShownAddress = AddressAnswer | { outcome: 'searching' | 'noFix' };
type Located<Answer> = { point: LatLon; answer: Answer } | null;

const isSameCell = (a: LatLon | undefined, b: LatLon): boolean =>
  a !== undefined && placeKey(a) === placeKey(b);

function answerNear<Answer>(located: Located<Answer>, point: LatLon): Answer | null {
  if (!located) return null;
  const isNear = isSameCell(located.point, point) || metresBetween(located.point, point) <= ADDRESS_REACH_M;
  return isNear ? located.answer : null;
}

/** A lookup that hangs blocks Android's module thread, so it is not repeated soon. Errors back off. */
function pauseAfter({ outcome }: AddressAnswer, lastPauseMs: number): number {
  if (outcome === 'timeout') return LONGEST_PAUSE_MS;
  return outcome === 'error' ? Math.min(2 * lastPauseMs, LONGEST_PAUSE_MS) : LOOKUP_INTERVAL_MS;
}

/** The address on the camera's band. It is looked up only while a camera follows it. */
export class LiveAddress {
  readonly shown = createObservable<ShownAddress>({ outcome: 'noFix' });
  private found: Located<FoundAddress> = null;
  private missed: Located<AddressMiss> = null;
  private cacheReadAt?: LatLon;
  private cameras = 0;
  private isOnline = true;
  private isAsking = false;
  private pauseMs = LOOKUP_INTERVAL_MS;
  private nextLookupAt = 0;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly addresses: AddressBook,
    private readonly locator: Locator,
  ) {}

  /** Call when a camera opens. Returns the way to stop. */
  follow(): () => void {
    this.addresses.cameraOpened();
    this.found &&= { ...this.found, answer: { ...this.found.answer, source: 'cache' } };
    this.cameras += 1;
    this.startOver(this.isOnline);
    const stops = [
      this.locator.position.subscribe(() => this.update()),
      onConnectionChange((isOnline) => isOnline !== this.isOnline && this.startOver(isOnline)),
    ];
    return () => {
      stops.forEach((stop) => stop());
      this.cameras -= 1;
      this.update();
    };
  }

  /** The address that the band shows for `point`. */
  at(point: LatLon | null): FoundAddress | null {
    return point && answerNear(this.found, point);
  }

  private get point(): LatLon | null {
    return this.cameras > 0 ? this.locator.position.get().fix : null;
  }

  private startOver(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.missed = null;
    this.cacheReadAt = undefined;
    this.pauseMs = LOOKUP_INTERVAL_MS;
    this.nextLookupAt = 0;
    this.update();
  }

  private update(): void {
    const { point } = this;
    const shown = this.describe(point);
    if (!isEqual(shown, this.shown.get())) this.shown.set(shown);

    clearTimeout(this.timer);
    if (!point || isSameCell(this.found?.point, point)) return;
    if (!isSameCell(this.cacheReadAt, point)) this.readCache(point);
    if (this.isAsking || !this.isOnline || this.wouldMissAgain(point)) return;
    this.timer = setTimeout(() => this.lookUp(point), Math.max(0, this.nextLookupAt - performance.now()));
  }

  private describe(point: LatLon | null): ShownAddress {
    if (!point) return { outcome: 'noFix' };
    const miss = this.isOnline ? answerNear(this.missed, point) : 'offline';
    return this.at(point) ?? { outcome: miss ?? 'searching' };
  }

  /** Asking again would give the same answer. */
  private wouldMissAgain(point: LatLon): boolean {
    const miss = isSameCell(this.missed?.point, point) && this.missed?.answer;
    return miss === 'nothing' || miss === 'lookupOff';
  }

  private async readCache(point: LatLon): Promise<void> {
    this.cacheReadAt = point;
    const known = await this.addresses.cached(point);
    if (known) this.keep(point, known);
    this.update();
  }

  private async lookUp(point: LatLon): Promise<void> {
    this.isAsking = true;
    const askedAt = performance.now();
    const answer = await this.addresses.find(point).catch((error): AddressAnswer => {
      logFailure('look up the live address', error);
      return { outcome: 'error' };
    });
    this.isAsking = false;
    this.missed = answer.outcome === 'found' ? null : { point, answer: answer.outcome };
    if (answer.outcome === 'found') this.keep(point, answer);
    this.pauseMs = pauseAfter(answer, this.pauseMs);
    this.nextLookupAt = askedAt + this.pauseMs;
    this.update();
  }

  /** A late answer counts too, or a restless fix would never get an address, unless a closer one is shown. */
  private keep(point: LatLon, answer: FoundAddress): void {
    const here = this.point ?? point;
    const isCloser = !this.found || metresBetween(point, here) <= metresBetween(this.found.point, here);
    if (isCloser || isSameCell(point, here)) this.found = { point, answer };
  }
}
