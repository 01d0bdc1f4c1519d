import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import { GUTTER } from '@/theme/metrics';
import { rows } from './phone/sqlite';
import { phone } from './phone/state';
import { fill, launch, openCamera, relaunch, sees, take, tap } from './screens';

const STAFF = { 'Inspector name': 'Test Inspector', 'PF number': '007', 'Branch code': '01234' };
const valueOf = (label: string) => screen.getByLabelText(label).props.value;
const staffShown = () => Object.keys(STAFF).map(valueOf);
const visitCount = () => rows('SELECT id FROM visits').length;
const openDraft = () => tap(/Draft/);

async function launchWithDefaults(defaults: Record<string, string>) {
  await launch();
  await tap('Settings');
  await fill(defaults);
  await tap('Back', 'New Visit');
}

test('1. Fresh install, where an untouched form leaves no draft', async () => {
  await launch();
  await tap('New Visit', 'Save Draft', 'Back');
  expect([sees('No visits yet'), rows('SELECT id FROM visits')]).toEqual([true, []]);
});

test('2. Form defaults, and 3. Validation', async () => {
  await launch();
  await tap('Settings');
  expect(screen.getByTestId('permission-Storage')).toHaveTextContent(/Not asked yet/);
  await fill({ 'Inspector name': 'Test Inspector', 'PF number': '007' });
  await relaunch();
  await tap('New Visit');
  expect(screen.getByLabelText('PF number').props.value).toBe('007');
  await fill({ Activity: ' Stock audit ', 'Loan amount': '1,5' });
  await tap('Next');
  expect([sees('Branch code is required'), sees(/comma or space is out of place/), sees('Camera')]).toEqual([
    true,
    true,
    false,
  ]);
  expect(rows('SELECT * FROM visits')).toMatchObject([
    { activity: 'Stock audit', loanAmountText: '1,5', loanAmount: null },
  ]);
  expect(phone.prompts).toEqual([]);
});

test('an invalid default never pre-fills a visit', async () => {
  await launchWithDefaults({ 'Inspector name': 'T', 'PF number': ' 007\u200c', 'Branch code': '12-34' });
  expect(staffShown()).toEqual(['', '007', '']);
});

test("the first visit's staff details become the defaults, and a later one's do not", async () => {
  await launch();
  await tap('New Visit');
  await fill(STAFF);
  await tap('Save Draft', 'New Visit');
  await fill({ 'Inspector name': 'A Colleague' });
  await tap('Save Draft');
  await relaunch();
  await tap('New Visit');
  expect(staffShown()).toEqual(Object.values(STAFF));
});

describe.each([
  ['without defaults', {}],
  ['with defaults', STAFF],
])('%s', (_name, defaults) => {
  test('a letter typed and deleted leaves no draft, even before the form is left', async () => {
    await launchWithDefaults(defaults);
    await fill({ Remarks: 'a' });
    expect(visitCount()).toBe(1);
    await fill({ Remarks: '' });
    expect(visitCount()).toBe(0);
    await tap('Back');
    expect(sees('No visits yet')).toBe(true);
  });

  test('typing on after that is stored, however quickly it follows', async () => {
    await launchWithDefaults(defaults);
    for (const text of ['a', '', 'b', '', 'c']) {
      await act(async () => fireEvent.changeText(screen.getByLabelText('Activity'), text));
    }
    await tap('Back');
    expect(rows('SELECT status, activity, pfNumber FROM visits')).toEqual([
      { status: 'draft', activity: 'c', pfNumber: defaults['PF number'] ?? '' },
    ]);
  });
});

test('a draft saved on purpose stays, with only its defaults or emptied', async () => {
  await launchWithDefaults(STAFF);
  await tap('Save Draft');
  await openDraft();
  await fill({ Activity: 'a' });
  await fill({ Activity: '', 'Inspector name': '', 'PF number': '', 'Branch code': '' });
  await tap('Back');
  expect(visitCount()).toBe(1);
});

test('emptying the form of a new visit keeps its photos', async () => {
  await openCamera();
  await take('red');
  await tap('Back');
  await fill({ Activity: '', 'Inspector name': '', 'PF number': '', 'Branch code': '' });
  await tap('Back');
  expect([visitCount(), rows('SELECT id FROM photos').length]).toEqual([1, 1]);
});

test('too long a text is named as it is pasted, and kept so that it can be cut down', async () => {
  await launchWithDefaults({});
  await fill({ Remarks: 'word '.repeat(1_000) });
  expect(sees('Remarks can have at most 1000 characters; this has 4999')).toBe(true);
  expect(rows('SELECT length(remarks) AS length FROM visits')).toEqual([{ length: 4_999 }]);
});

test('a paste past the cap is refused, and the earlier text stays', async () => {
  await launchWithDefaults({});
  await fill({ Remarks: 'Seen' });
  await fill({ Remarks: `Seen ${'word '.repeat(1_000)}` });
  expect(sees('Remarks can have at most 1000 characters, so that text was not added')).toBe(true);
  expect(valueOf('Remarks')).toBe('Seen');
  expect(rows('SELECT remarks FROM visits')).toEqual([{ remarks: 'Seen' }]);
  await fill({ Remarks: 'Seen it' });
  expect(sees(/was not added/)).toBe(false);
});

test('a megabyte that 0.2.0 kept in a draft opens, and stays whole until that field is changed', async () => {
  await launchWithDefaults({});
  await fill({ Remarks: 'Seen' });
  await tap('Save Draft');
  const pasted = `${'राम '.repeat(250_000)}z`;
  rows('UPDATE visits SET remarks = ?', [pasted]);
  await relaunch();
  await tap(/Draft/);
  expect([sees(/this has 1000001$/), sees(/^Only the start is shown/)]).toEqual([true, true]);
  await fill({ Activity: 'Survey', Remarks: pasted.slice(0, 5_001) });
  await tap('Save Draft');
  const [{ activity, remarks }] = rows('SELECT activity, remarks FROM visits');
  expect([activity, remarks === pasted]).toEqual(['Survey', true]);
});

describe('between the form and Review', () => {
  beforeEach(async () => {
    await openCamera();
    await take('red', 'green');
    await relaunch();
    await openDraft();
    await tap('Photos (2)');
  });

  test.each(['Next', 'Save Draft', 'Photos (2)', 'Back'])('%s comes back from Edit details', async (exit) => {
    await tap('Edit details');
    await fill({ Remarks: 'Roof leaks' });
    await tap(exit);
    expect(sees('Review photos')).toBe(true);

    // The form below shows the change, and does not write over it.
    await tap('Back');
    expect(valueOf('Remarks')).toBe('Roof leaks');
    await fill({ 'Loan type': 'Term' });
    expect(rows('SELECT remarks, loanType FROM visits')).toEqual([
      { remarks: 'Roof leaks', loanType: 'Term' },
    ]);
  });
});

test('the focused field stays in view when the keyboard opens, and when Next finds it invalid', async () => {
  await launchWithDefaults(STAFF);
  await fill({ Activity: 'Stock audit', 'Loan amount': '1,5' });
  const field = { top: 500, height: 74 };
  jest
    .mocked(View.prototype.measureLayout)
    .mockImplementation((_content, done) => done(0, field.top, 336, field.height));
  const amount = screen.getByLabelText('Loan amount');
  const scrolledTo = () => jest.mocked(ScrollView.prototype.scrollTo).mock.lastCall?.[0].y;
  const body = screen.UNSAFE_getAllByProps({ keyboardShouldPersistTaps: 'handled' }).at(-1)!;
  const resize = (height: number) => body.props.onLayout({ nativeEvent: { layout: { height } } });

  resize(600);
  fireEvent(amount, 'focus');
  resize(300);
  expect(scrolledTo()).toBe(574 + GUTTER - 300);

  field.height = 120;
  await tap('Next');
  expect(scrolledTo()).toBe(620 + GUTTER - 300);
});
