import { act, render, screen } from '@testing-library/react-native';
import { StampStage } from '@/components/stamp/StampStage';
import { openWorkingCopy } from '@/services/stamp/workingCopy';
import { files } from '@/services/storage/files';
import { jpegOf, pictureIn } from './phone/picture';
import { samplePhoto } from './samples';

// The real stage, without the stand-in of field.ts: the fake view-shot reads what is mounted.

async function stampOnStage() {
  render(<StampStage />);
  await files.write(
    'photo/original.jpg',
    new Uint8Array(jpegOf({ name: 'gate', width: 3000, height: 4000 })),
  );
  const copy = await openWorkingCopy('photo/original.jpg');
  const stamp = { images: copy.stamp(samplePhoto({ landmark: 'City Hall' })), isDone: false };
  stamp.images.finally(() => (stamp.isDone = true)).catch(() => {});
  await act(() => jest.advanceTimersByTimeAsync(100));
  const photo = screen.getByTestId('stamp-stage-photo', { includeHiddenElements: true });
  const tell = async (event: () => void) => {
    act(event);
    await act(() => jest.advanceTimersByTimeAsync(100));
  };
  return { stamp, photo, tell };
}

test('the capture shows the photo under its band, once the stage is laid out and the photo has loaded', async () => {
  const { stamp, photo, tell } = await stampOnStage();
  await tell(screen.root.props.onLayout);
  expect(stamp.isDone).toBe(false);
  await tell(photo.props.onLoad);
  expect(pictureIn((await stamp.images).stamped)).toMatchObject({
    name: 'gate',
    bands: [expect.stringMatching(/^City Hall\|.*° N, .*° E ±8 m\|\d\d Jan 2027/)],
  });
  expect(screen.toJSON()).toBeNull();
});

test('a photo that cannot be drawn fails the stamp', async () => {
  const { stamp, photo, tell } = await stampOnStage();
  await tell(photo.props.onError);
  await expect(stamp.images).rejects.toThrow('could not be drawn');
});
