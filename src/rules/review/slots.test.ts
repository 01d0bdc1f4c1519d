import fc from 'fast-check';
import type { Photo } from '@/types/photo.types';
import { samplePhoto } from '@test/samples';
import { addPending, deletePhoto, livePhotos, movePhoto, placePhoto, removedPhotos, takesOf } from './slots';

// "B2" is the second take of lineage "B".
const take = (photos: Photo[], id: string): Photo[] =>
  placePhoto(addPending(photos, samplePhoto({ id, lineageId: id[0], state: 'pending', slot: null })), id);
const visitOf = (ids: string) => [...ids].reduce(take, []);
const ids = (photos: Photo[]) => photos.map(({ id }) => id);
const order = (photos: Photo[]) => ids(livePhotos(photos)).join('');
const check = (property: fc.IProperty<any>) => fc.assert(property, { seed: 10, numRuns: 300 });

/** Any visit that shots, retakes, deletes, restores and moves can lead to. */
const anyVisit = fc
  .array(fc.tuple(fc.constantFrom('shoot', 'retake', 'delete', 'restore', 'move'), fc.nat(), fc.nat()), {
    maxLength: 25,
    size: 'max',
  })
  .map((steps) =>
    steps.reduce((photos, [kind, pick, to], step) => {
      const [live, removed] = [livePhotos(photos), removedPhotos(photos)];
      const photo = live[pick % live.length];
      if (kind === 'retake') return take(photos, `${photo.lineageId}${step}`);
      if (kind === 'move') return movePhoto(photos, photo.id, (to % live.length) + 1);
      if (kind === 'delete') return live.length > 1 ? deletePhoto(photos, photo.id) : photos;
      if (live.length === 6) return photos;
      if (kind === 'shoot') return take(photos, String.fromCharCode(97 + step));
      return removed.length > 0 ? placePhoto(photos, removed[pick % removed.length].id) : photos;
    }, visitOf('ABC')),
  );

const someOf = (photos: Photo[]) => fc.shuffledSubarray(ids(livePhotos(photos)));
const shuffled = (some: string[]) => fc.shuffledSubarray(some, { minLength: some.length });

test('delete B, delete C, restore B, restore C gives A B C D', () => {
  expect(order(['B', 'C'].reduce(placePhoto, ['B', 'C'].reduce(deletePhoto, visitOf('ABCD'))))).toBe('ABCD');
});

test('restoring in any order gives the old order back, at every step', () => {
  const cases = anyVisit.chain((photos) =>
    someOf(photos).chain((deleted) => fc.tuple(fc.constant(photos), fc.constant(deleted), shuffled(deleted))),
  );
  check(
    fc.property(cases, ([before, deleted, restored]) => {
      let photos = deleted.reduce(deletePhoto, before);
      expect(ids(removedPhotos(photos)).slice(0, deleted.length)).toEqual(deleted.toReversed());
      restored.forEach((id, step) => {
        photos = placePhoto(photos, id);
        const present = ids(livePhotos(before)).filter((other) => !restored.slice(step + 1).includes(other));
        expect(livePhotos(photos).map((photo) => [photo.slot, photo.id])).toEqual(
          present.map((other, index) => [index + 1, other]),
        );
      });
    }),
  );
});

test('a move puts that photo there, keeps the others in order, and leaves no trace once taken back', () => {
  check(
    fc.property(anyVisit, fc.nat(), fc.nat(), (photos, pick, to) => {
      const live = ids(livePhotos(photos));
      const [from, target] = [pick % live.length, to % live.length];
      const moved = movePhoto(photos, live[from], target + 1);
      expect(ids(livePhotos(moved))).toEqual(live.toSpliced(from, 1).toSpliced(target, 0, live[from]));
      expect(movePhoto(moved, live[from], from + 1)).toEqual(photos);
    }),
  );
});

test('a move past either end, or of a removed photo, changes nothing', () => {
  const photos = deletePhoto(visitOf('ABC'), 'B');
  for (const moved of [movePhoto(photos, 'A', 0), movePhoto(photos, 'C', 3), movePhoto(photos, 'B', 1)])
    expect(moved).toBe(photos);
});

test('every take of a moved photo comes back to its new place', () => {
  const photos = movePhoto(take(visitOf('ABC'), 'C2'), 'C2', 1);
  expect(order(placePhoto(photos, 'C'))).toBe('CAB');
  expect(order(placePhoto(deletePhoto(photos, 'C2'), 'C'))).toBe('CAB');
  expect(ids(takesOf(photos, 'C'))).toEqual(['C', 'C2']);
});

test('ranks that format 1 left fractional and equal go by the order of taking, whichever is restored first', () => {
  const migrated = [1, 1.5, 1.5, 2].map((rank, index) => {
    const place = Number.isInteger(rank) ? { slot: rank } : ({ state: 'removed', slot: null } as const);
    return samplePhoto({ id: 'ABCD'[index], lineageId: 'ABCD'[index], rank, ...place });
  });
  expect(order(['B', 'C'].reduce(placePhoto, migrated))).toBe('ABCD');
  expect(order(['C', 'B'].reduce(placePhoto, migrated))).toBe('ABCD');
  expect(order(take(movePhoto(placePhoto(migrated, 'C'), 'D', 2), 'E'))).toBe('ADCE');
});
