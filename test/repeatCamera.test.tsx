import { act, screen, within } from '@testing-library/react-native';
import { Image, StyleSheet } from 'react-native';
import { saveMarks } from '@/services/review/saveMarks';
import { settle, shootAll, startWithVisit } from './field';
import { hides, pictureIn } from './phone/picture';
import { rows } from './phone/sqlite';
import { DOCUMENTS, phone } from './phone/state';
import { count, fill, launch, openCamera, sees, take, tap, wait } from './screens';

const HIDDEN_TOO = { includeHiddenElements: true };
const lens = () => screen.getByTestId('camera-view', HIDDEN_TOO).props;
const picturesIn = (view) =>
  within(view)
    .UNSAFE_queryAllByType(Image)
    .filter(({ props }) => phone.disk.has(props.source.uri))
    .map(({ props }) => pictureIn(phone.disk.get(props.source.uri)));
const picturesOf = (testID: string) => screen.queryAllByTestId(testID).flatMap(picturesIn);
const namesOf = (testID: string) => [...new Set(picturesOf(testID).map(({ name }) => name))];
const oldRows = () =>
  rows("SELECT photos.* FROM photos JOIN visits ON visits.id = visitId WHERE status = 'finalized'");

/** From Review of the first visit to the camera of the second. */
async function finalizeAndRepeat() {
  await tap('Continue', 'Skip');
  await wait(2_000);
  await tap('Visit again');
  await fill({ 'Inspector name': 'Test Inspector', 'PF number': '007A12', 'Branch code': '01234' });
  await tap('Next');
  await wait(2_000);
}

test('each ghost comes at its own lens and zoom, and after the last, shots are free', async () => {
  await openCamera();
  await take('gate');
  await tap('Zoom in', 'Zoom in');
  const { zoom } = lens();
  await take('meter');
  await tap('Switch to front camera');
  await take('owner');
  await tap('Review');
  await finalizeAndRepeat();
  const before = oldRows();

  expect([namesOf('ghost'), sees('1 of 3'), lens().zoom, lens().facing]).toEqual([['gate'], true, 0, 'back']);
  expect(namesOf('camera-frame')).toEqual(['gate', 'meter']);
  await take('new gate');
  expect([namesOf('ghost'), sees('2 of 3'), lens().zoom]).toEqual([['meter'], true, zoom]);
  await tap('Skip photo');
  expect([namesOf('ghost'), lens().zoom, lens().facing]).toEqual([['owner'], 0, 'front']);
  await tap('Open last photo', 'Back');
  expect(namesOf('ghost')).toEqual(['owner']);
  await take('new owner');
  expect([namesOf('ghost'), sees(/of 3/), lens().facing]).toEqual([[], false, 'back']);
  await take('extra');

  await tap('Review');
  expect([count(), namesOf('earlier-tile')]).toEqual(['3/6', ['meter']]);
  await tap(/^Photo 2/, 'Then and now');
  expect([namesOf('take-then'), namesOf('take-now')]).toEqual([['owner'], ['new owner']]);
  await tap('Back', 'Next photo');
  expect(screen.queryByLabelText('Then and now')).toBeNull();
  await tap('Back', /^Repeat the last visit's photo/);
  await wait();
  expect([namesOf('ghost'), lens().zoom]).toEqual([['meter'], zoom]);
  expect(oldRows()).toEqual(before);
});

test("a retake has its own photo's ghost, and a deleted photo's earlier one is offered again", async () => {
  await openCamera();
  await take('gate', 'yard');
  await tap('Review');
  await finalizeAndRepeat();
  await take('new gate');
  await tap('Open last photo', 'Retake');
  expect([namesOf('camera-frame'), sees('2 of 2')]).toEqual([['new gate'], false]);
  await tap('Cancel retake', 'Delete');
  await tap('Back');
  expect(namesOf('ghost')).toEqual(['gate']);
});

test('pairings that are one out can all be put right, and a removed one made again', async () => {
  await openCamera();
  await take('gate', 'yard');
  await tap('Review');
  await finalizeAndRepeat();
  await take('signboard', 'new gate', 'new yard');
  const shownPair = () => [...namesOf('take-then'), ...namesOf('take-now')];

  await tap('Review', /^Photo 2/, 'Then and now', 'Change pairing', 'Pair with earlier photo 1');
  expect([shownPair(), sees(/also paired with photo 1$/)]).toEqual([['gate', 'new gate'], true]);
  await tap('Back', 'Next photo', 'Pair with last visit', 'Pair with earlier photo 2');
  expect([shownPair(), sees(/also paired/)]).toEqual([['yard', 'new yard'], false]);
  await tap('Done', 'Remove pairing', 'Pair with last visit', 'Cancel', 'Pair with last visit');
  await tap('Pair with earlier photo 2', 'Back', 'Back', /^Photo 1/, 'Then and now', 'Remove pairing');
  // Every earlier photo has its repeat now.
  expect(sees(/Then and now|Pair with last visit/)).toBe(false);
  await tap('Back');
  expect([count(), namesOf('earlier-tile')]).toEqual(['3/6', []]);
});

describe('an earlier photo that was turned, with a part hidden', () => {
  const CARD = { x: 0.2, y: 0.2, width: 0.3, height: 0.2 };

  async function repeatMarked() {
    const app = await startWithVisit();
    const [photo] = await shootAll(app, 'ledger', 'yard');
    await saveMarks(app, photo, { turns: 1, shapes: [{ kind: 'hide', ...CARD }] });
    await settle();
    await launch();
    await tap(/^Stock inspection/, 'Photos (2)');
    await finalizeAndRepeat();
  }
  const expectHidden = () => {
    const shown = picturesIn(screen.root).filter(({ name }) => name === 'ledger');
    expect(shown.map((picture) => hides(picture, CARD))).toEqual(shown.map(() => true));
    expect(shown).not.toEqual([]);
  };

  test('keeps it hidden on every screen, and its ghost lies as the camera saw it', async () => {
    await repeatMarked();
    expectHidden();
    const { transform } = StyleSheet.flatten(screen.getByTestId('ghost').props.children.props.style);
    expect((picturesOf('ghost')[0].turns! * 90 + parseInt(transform[1].rotate, 10)) % 360).toBe(0);
    await tap('Review');
    expectHidden();
    await tap(/^Repeat the last visit's photo/);
    await wait();
    await take('yard again');
    await tap('Open last photo', 'Then and now', 'Change pairing', 'Pair with earlier photo 1');
    expect(namesOf('take-then')).toEqual(['ledger']);
    expectHidden();
  });

  test('is stamped anew if its stamp is gone, and never shown from its original', async () => {
    await repeatMarked();
    await tap('Back');
    const [{ stampedPath }] = oldRows();
    phone.disk.delete(DOCUMENTS + stampedPath);
    await tap('Next');
    const [image] = within(screen.getByTestId('ghost')).UNSAFE_getAllByType(Image);
    act(() => image.props.onError());
    await wait(3_000);
    expect(namesOf('ghost')).toEqual(['ledger']);
    expectHidden();
  });
});
