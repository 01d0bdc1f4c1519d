import { act, render, screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';
import { StampStage } from '@/components/stamp/StampStage';
import { openWorkingCopy } from '@/services/stamp/workingCopy';
import { files } from '@/services/storage/files';
import type { Marks, Turns } from '@/types/marks.types';
import { covers, hides, jpegOf, pictureIn, whereIn } from './phone/picture';
import { phone } from './phone/state';
import { samplePhoto } from './samples';

// The real stage, without the stand-in of field.ts: the fake view-shot reads what is mounted.

const CARD = { x: 0.1, y: 0.15, width: 0.3, height: 0.1 };
const CORNER = { x: 0.9, y: 0.9, width: 0.1, height: 0.1 };
const CRACK = { x: 0.55, y: 0.3, width: 0.2, height: 0.35 };

async function stampOnStage(size: { width: number; height: number }, marks: Marks, isFront: boolean) {
  render(<StampStage />);
  await files.write('photo/original.jpg', new Uint8Array(jpegOf({ name: 'card', ...size })));
  const copy = await openWorkingCopy('photo/original.jpg');
  const images = copy.stamp(samplePhoto({ marks, isFront })).finally(copy.close);
  await act(() => jest.advanceTimersByTimeAsync(100));
  act(screen.root.props.onLayout);
  act(screen.getByTestId('stamp-stage-photo', { includeHiddenElements: true }).props.onLoad);
  await act(() => jest.advanceTimersByTimeAsync(100));
  return pictureIn((await images).stamped);
}

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['portrait', { width: 3000, height: 4000 }, false, 2.625],
  ['landscape', { width: 4000, height: 3000 }, false, 3],
  ['front camera', { width: 1200, height: 1600 }, true, 2.75],
])('a %s photo', (_, size, isFront, pixelRatio) => {
  test.each([0, 1, 2, 3] as Turns[])(
    'turned %i times has its shapes in place, under the band',
    async (turns) => {
      jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);
      const shapes: Marks['shapes'] = [
        { kind: 'hide', ...CARD },
        { kind: 'circle', ...CRACK },
        { kind: 'hide', ...CORNER },
      ];
      const picture = await stampOnStage(size, { turns, shapes }, isFront);

      const isWide = size.width > size.height !== (turns % 2 === 1);
      expect([picture.name, picture.turns ?? 0, picture.width > picture.height]).toEqual([
        'card',
        turns,
        isWide,
      ]);
      expect([CARD, CORNER, CRACK].map((part) => hides(picture, part))).toEqual([true, true, false]);
      expect(covers(whereIn(picture, CARD), picture.boxes![0], 0.001)).toBe(true);
      const crack = whereIn(picture, CRACK);
      expect(picture.rings!.map((ring) => covers(ring, crack) && covers(crack, ring))).toEqual([true, true]);
      expect([picture.bands, phone.heldImages]).toEqual([[expect.stringContaining('Marked')], 0]);
    },
  );
});
