import { startServices } from '@/services/start';
import { pictureIn } from './phone/picture';
import { deliver } from './phone/location';
import { phone, storedBytes } from './phone/state';
import { live, newPhone, pass, settle, shoot, startWithVisit, VISIT } from './field';

// A visit on a phone whose clock may be wrong. The world keeps the true time of all that happens in it.

export const [MINUTE, HOUR, DAY] = [60_000, 3600_000, 86_400_000];
const START = Date.parse('2027-01-06T10:42:00+05:30');
const TIME = String.raw`(\d\d \w{3} \d{4} \d\d:\d\d:\d\d \+05:30)(?: \(([^)]+)\))?`;

/** The time that follows `label` in `text`, with how far it is from `truth` and the mark beside it. */
function timeIn(text: string, label: string, truth: number) {
  const [, time, mark] = new RegExp(label + TIME).exec(text)!;
  return { isRight: Math.abs(Date.parse(time) - truth) <= 5 * MINUTE, mark: mark ?? null };
}

export async function clockWorld(firstAheadMs: number) {
  await newPhone();
  jest.setSystemTime(START + firstAheadMs);
  Object.assign(phone, { position: null, permissions: { ...phone.permissions, location: 'granted' } });
  let [aheadMs, app] = [firstAheadMs, await startWithVisit()];
  const trueTime = () => Date.now() - aheadMs;
  const truth = { photos: [] as number[], signed: null as number | null };
  const openCamera = () =>
    pass(0)
      .then(() => app.locator.enter('camera', VISIT))
      .then(settle);
  const jump = (sleptMs: number, toAheadMs = aheadMs) => {
    jest.setSystemTime(trueTime() + sleptMs + toAheadMs);
    aheadMs = toAheadMs;
  };
  await openCamera();

  return {
    aheadMs: () => aheadMs,
    /** What the camera says of the clock. */
    verdict: () => app.locator.refresh().clock,
    wait: (ms: number) => pass(ms),
    async fixes(carrying: 'gps' | 'phone') {
      for (let count = 0; count < 4; count += 1) {
        await pass(1_000);
        const coords = { latitude: 18.5204, longitude: 73.8567, accuracy: 8 };
        deliver({ coords, timestamp: carrying === 'gps' ? trueTime() : Date.now() });
      }
      await settle();
    },
    async setClock(toAheadMs: number) {
      jump(0, toAheadMs);
      await pass(1_000);
    },
    /** The monotonic clock stands still meanwhile. */
    async lock(sleptMs: number, toAheadMs?: number) {
      app.locator.setForeground(false);
      jump(sleptMs, toAheadMs);
      app.locator.setForeground(true);
      await settle();
    },
    async restart(closedMs: number, toAheadMs?: number) {
      app.locator.enter('elsewhere');
      await settle();
      // Clearing the timers also takes the fake clock back to its start.
      const closedAt = Date.now();
      jest.clearAllTimers();
      jest.setSystemTime(closedAt);
      jump(closedMs, toAheadMs);
      app = await startServices();
      await openCamera();
    },
    async photo(isLocated = true) {
      truth.photos.push(trueTime());
      await shoot(app, 'scene', isLocated ? {} : { fix: null });
      await pass(0);
    },
    async sign() {
      truth.signed = trueTime();
      await app.signatures.save(VISIT, 'M10 10l0.1 0L200 90');
    },
    /** Generates the report, and reads its times and those on the stamps. */
    async report() {
      app.locator.enter('elsewhere');
      const generatedAt = trueTime();
      await Promise.all([app.reports.finalize(VISIT), pass(100)]);
      const pages = phone.printed[0].html
        .split('<svg')
        .slice(1)
        .map((page) => [...page.matchAll(/>([^<]*)<\/text>/g)].map(([, line]) => line).join(' '))
        .map((page) => page.replaceAll('&#39;', "'"));
      const bands = (await live(app)).map(({ stampedPath }) =>
        pictureIn(storedBytes(stampedPath)).bands!.join(),
      );
      const times = {
        'visit started': timeIn(pages[0], 'Visit started ', START),
        generated: timeIn(pages[0], 'Generated ', generatedAt),
        ...(truth.signed && { signed: timeIn(pages.join(), 'Signed on ', truth.signed) }),
        ...Object.fromEntries(
          bands.map((band, at) => [`photo ${at + 1}`, timeIn(band, '', truth.photos[at])]),
        ),
      };
      const marked = /by that clock and may be wrong: ([^.]+)\./.exec(pages[0])?.[1].split(', ') ?? [];
      return { firstPage: pages[0], text: pages.join(' '), times, marked };
    },
  };
}
