import { act, render, screen } from '@testing-library/react-native';
import { Image, Text } from 'react-native';
import { StoredImage } from '@/components/shared/StoredImage';

const images = () => screen.UNSAFE_getAllByType(Image);
const shown = () => images().map(({ props }) => props.source.uri.split('/visits/v/')[1]);
const finishLoading = () => act(() => images().at(-1)!.props.onLoad());
const show = (name: string) => screen.rerender(<StoredImage path={`visits/v/${name}`} />);

beforeEach(() => {
  render(<StoredImage path="visits/v/a/original.jpg" />);
  finishLoading();
});

test("a photo's old picture stays, as the same view, until its new one is drawn", () => {
  const [first] = images();
  show('a/stamped.jpg');
  expect(shown()).toEqual(['a/original.jpg', 'a/stamped.jpg']);
  expect(images()[0]).toBe(first);
  finishLoading();
  expect(shown()).toEqual(['a/stamped.jpg']);
});

test('a file that was passed over before it loaded is not kept', () => {
  show('a/stamped.jpg');
  show('a/original.jpg');
  expect(shown()).toEqual(['a/original.jpg']);
});

test("one photo's picture never stands in for another's", () => {
  show('b/original.jpg');
  expect(shown()).toEqual(['b/original.jpg']);
});

test('a file that cannot be drawn does not leave the old picture in its place', () => {
  screen.rerender(<StoredImage path="visits/v/a/stamped.jpg" failure={<Text>Gone</Text>} />);
  expect(screen.queryByText('Gone')).toBeNull();
  act(() => images().at(-1)!.props.onError());
  expect(shown()).toEqual(['a/stamped.jpg']);
  expect(screen.getByText('Gone')).toBeOnTheScreen();
});

test('more detail of the same file is loaded into a new view, over the old one', () => {
  const [first] = images();
  screen.rerender(<StoredImage path="visits/v/a/original.jpg" zoomArea={{ width: 390, height: 520 }} />);
  expect(images().map((image) => image === first)).toEqual([true, false]);
});

test('a placeholder shows until the first picture is drawn', () => {
  screen.rerender(<StoredImage path="visits/v/b/stamped.jpg" placeholder="visits/v/b/thumb.jpg" />);
  expect(shown()).toEqual(['b/thumb.jpg', 'b/stamped.jpg']);
  finishLoading();
  expect(shown()).toEqual(['b/stamped.jpg']);
});
