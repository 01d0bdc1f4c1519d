import type { Turns } from '@/types/marks.types';
import { samplePhoto } from '@test/samples';
import { ghostTurns } from './ghost';

const [UPRIGHT, WIDE] = [
  { width: 3, height: 4 },
  { width: 4, height: 3 },
];

test.each([
  ['an upright shot lies as it was taken', UPRIGHT, UPRIGHT, [0, 0, 0, 0]],
  ['a wide shot in a wide frame does too', WIDE, WIDE, [0, 0, 0, 0]],
  ['a wide shot in an upright frame goes on the side that Rotate showed', WIDE, UPRIGHT, [1, 1, 3, 3]],
])('%s', (_, shot, frame, expected) => {
  const turned = ([0, 1, 2, 3] as Turns[]).map((turns) => {
    const stamp = turns % 2 ? { width: shot.height, height: shot.width } : shot;
    return ghostTurns(samplePhoto({ ...stamp, marks: { turns, shapes: [] } }), frame);
  });
  expect(turned).toEqual(expected);
});
