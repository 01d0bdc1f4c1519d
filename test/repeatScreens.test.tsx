import { screen } from '@testing-library/react-native';
import { rows } from './phone/sqlite';
import { phone } from './phone/state';
import { fill, launch, openCamera, sees, take, tap, wait } from './screens';

const LOAN = {
  'Borrower or site': 'Ganesh Traders',
  'Loan account number': '0012 3456',
  'Loan amount': '1,50,000',
  'Loan type': 'Cash credit',
};
const valueOf = (label: string) => screen.getByLabelText(label).props.value;
const visitCount = () => rows('SELECT id FROM visits').length;

async function finalizeFirstVisit() {
  await openCamera();
  await take('old');
  await tap('Back');
  await fill({ ...LOAN, Remarks: 'Walls up' });
  await tap('Photos (1)', 'Continue', 'Skip');
}

test('Visit again fills the form, leaves no draft untouched, and goes on with the one that is open', async () => {
  await finalizeFirstVisit();
  await tap('Visit again');
  const labels = [...Object.keys(LOAN), 'Activity', 'Inspector name', 'Remarks'];
  expect(labels.map(valueOf)).toEqual([...Object.values(LOAN), 'Stock audit', 'Test Inspector', '']);
  expect(sees(/^Repeats the visit of 06 Jan 2027/)).toBe(true);
  await tap('Back');
  expect(visitCount()).toBe(1);

  await tap('Visit again');
  await fill({ Remarks: 'Roof on' });
  await tap('Back', 'Visit again');
  expect([valueOf('Remarks'), visitCount(), sees(/^Repeats the visit of/)]).toEqual(['Roof on', 2, true]);
});

test('another account ends the link and says so, and Visit again then starts anew', async () => {
  await finalizeFirstVisit();
  await tap('Visit again');
  await fill({ 'Loan account number': '9988 7766' });
  expect([sees(/link to the last visit has ended/), sees(/^Repeats/)]).toEqual([true, false]);
  await tap('Back', 'Visit again');
  expect(valueOf('Loan account number')).toBe('0012 3456');
});

test('a photo that repeats one with a box is warned of, through a retake, until it has a box too', async () => {
  const hide = () => tap(/^Photo 1/, 'Mark', 'Hide', 'Adjust with buttons', 'Add box', 'Done', 'Back');
  const warned = () =>
    [1, 2].map((slot) =>
      /Earlier photo hid something/.test(screen.getByTestId(`photo-tile-${slot}`).props.accessibilityLabel),
    );
  await openCamera();
  await take('card', 'gate');
  await tap('Review');
  await hide();
  await tap('Continue', 'Skip', 'Visit again', 'Next');
  await wait(3_000);
  await take('card again', 'gate again');
  await tap('Review');
  expect(warned()).toEqual([true, false]);
  await tap(/^Photo 1/, 'Retake', 'Take photo', 'Keep new', 'Back');
  expect(warned()).toEqual([true, false]);
  await hide();
  expect(warned()).toEqual([false, false]);
});

test('Review and the summary say that the visit is elsewhere', async () => {
  await finalizeFirstVisit();
  await tap('Visit again');
  phone.position = { ...phone.position, latitude: 18.5204 + 2_300 / 111_195 };
  await tap('Next');
  await wait(3_000);
  await take('new');
  await tap('Review');
  expect(sees('2.3 km from the last visit')).toBe(true);
  await tap('Continue');
  expect(sees('2.3 km from the last visit')).toBe(true);
});

test('the camera says before the first shot that a visit typed by hand is elsewhere, and offers no ghost', async () => {
  await finalizeFirstVisit();
  await tap('Back', 'New Visit');
  await fill({ Activity: 'Recovery', 'Loan account number': '001-234-56' });
  phone.position = { ...phone.position, latitude: 18.5204 + 2_300 / 111_195 };
  await tap('Next');
  await wait(3_000);
  expect([sees('2.3 km from the last visit'), screen.queryByTestId('ghost')]).toEqual([true, null]);
});

test("months later, the camera, the grid and Then and now give the earlier photo's own day", async () => {
  await finalizeFirstVisit();
  screen.unmount();
  jest.clearAllTimers();
  jest.advanceTimersByTime(90 * 24 * 3_600_000);
  await launch();
  await tap(/^Ganesh Traders/, 'Visit again', 'Next');
  await wait(3_000);
  expect(sees('1 of 1 · 06 Jan 2027')).toBe(true);
  await tap('Review');
  expect(sees('Last visit, 06 Jan 2027')).toBe(true);
  await tap(/^Repeat the last visit's photo/);
  await wait();
  await take('new');
  await tap('Open last photo', 'Then and now');
  const labels = screen.getAllByText(/^(Then|Now|\d\d \w{3} \d{4})$/).map(({ props }) => props.children);
  expect(labels).toEqual(['Then', '06 Jan 2027', 'Now', '06 Apr 2027']);
});

describe('deleting the earlier visit', () => {
  async function shootRepeat() {
    await finalizeFirstVisit();
    await tap('Visit again', 'Next');
    await wait(2_000);
    await take('new');
  }

  test('names the draft that repeats it beforehand, and that draft then says what it lost', async () => {
    await shootRepeat();
    await tap('Back', 'Save Draft', 'Remove Ganesh Traders');
    expect(sees(/A draft repeats this visit, and will lose its “Then and now”/)).toBe(true);
    await tap('Delete', /^Ganesh Traders/);
    expect(sees('The visit that this one repeats was deleted')).toBe(true);
    await tap('Photos (1)');
    expect(sees(/^Photo 1 is no longer paired/)).toBe(true);
    await tap(/^Photo 1/);
    expect(sees(/Then and now|Pair with last visit/)).toBe(false);
    await tap('Back', 'Continue');
    expect(sees(/^Photo 1 is no longer paired/)).toBe(true);
  });

  test('does not call it the only copy while a later report has its photos', async () => {
    phone.picksFolder = false;
    phone.answers.gallery = 'denied';
    await shootRepeat();
    await tap('Review', 'Continue', 'Skip');
    await wait(2_000);
    await tap('Back', 'Remove Ganesh Traders');
    expect([/Later reports keep copies/, /only full copy/, /A draft repeats/].map(sees)).toEqual([
      true,
      true,
      false,
    ]);
  });
});
