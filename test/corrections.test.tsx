import { screen } from '@testing-library/react-native';
import { phone } from './phone/state';
import { fill, launch, openCamera, relaunch, sees, take, tap, wait } from './screens';

const valueOf = (label: string) => screen.getByLabelText(label).props.value;

async function mistype() {
  await launch();
  await tap('New Visit');
  await fill({
    'Inspector name': 'Test Inspector',
    'PF number': '007',
    'Branch code': '01243',
    Activity: 'Stok audit',
  });
  await tap('Next', 'Back');
}

describe('defaults and chips', () => {
  test.each(['Save Draft', 'Back', 'Next'])('follow a correction that is left by %s', async (exit) => {
    await mistype();
    await fill({ 'Branch code': '012', Activity: 'Sto' });
    await fill({ 'Branch code': '01234', 'PF number': '0 7', Activity: 'Stock audit' });
    if (exit === 'Next') await fill({ 'PF number': '007' });
    await tap(exit);
    await relaunch();
    await tap('New Visit');
    expect([valueOf('Branch code'), valueOf('PF number')]).toEqual(['01234', '007']);
    expect([sees('Stock audit'), sees('Stok audit'), sees('Sto')]).toEqual([true, false, false]);
  });

  test('stay when another visit differs, or after Settings has set them', async () => {
    await mistype();
    await tap('Back', 'New Visit');
    await fill({ Activity: 'Stok audit', 'Borrower or site': 'Second' });
    await tap('Next', 'Back');
    await fill({ 'Branch code': '555', Activity: 'Recovery' });
    await tap('Save Draft', 'New Visit');
    expect([valueOf('Branch code'), sees('Stok audit')]).toEqual(['01243', true]);
    await tap('Back', 'Settings');
    await fill({ 'Branch code': '777' });
    await tap('Back', /^Stok audit/);
    await fill({ 'Branch code': '888' });
    await tap('Save Draft', 'New Visit');
    expect(valueOf('Branch code')).toBe('777');
  });
});

test('a screen reader hears which fields are required, and none is in Settings', async () => {
  const required = () => screen.queryAllByHintText('Required').map(({ props }) => props['aria-label']);
  await launch();
  await tap('Settings');
  expect(required()).toEqual([]);
  await tap('Back', 'New Visit');
  expect(required()).toEqual(['Inspector name', 'PF number', 'Branch code', 'Activity']);
});

describe('the delete dialog', () => {
  const FACTS = String.raw`^Stock audit\s\d\d \w{3} \d{4} \d\d:\d\d\s`;
  const ask = async () => {
    await relaunch();
    await tap('Remove Stock audit');
    return screen.getByText(/It will be erased/).props.children;
  };
  const shootTwo = async () => {
    await openCamera();
    await take('a', 'b');
    await wait();
  };

  test('of a draft says that it is the only copy', async () => {
    await shootTwo();
    expect(await ask()).toMatch(
      new RegExp(`${FACTS}Draft, 2 photos\n.*reports. This is the only copy.$`, 's'),
    );
  });

  test.each([
    [true, 'granted', /Copies of the PDF and photos that were saved to storage are kept.$/],
    [true, 'denied', /Copies of the PDF that were saved/],
    [
      false,
      'denied',
      /reports. Nothing was saved to storage, so this is the only copy, unless you shared it.$/,
    ],
  ])(
    'of a report names the copies that exist: folder %s, gallery %s',
    async (picksFolder, gallery, copies) => {
      Object.assign(phone, { picksFolder, answers: { ...phone.answers, gallery } });
      await shootTwo();
      await tap('Review', 'Continue', 'Skip');
      const text = await ask();
      expect(text).toMatch(new RegExp(`${FACTS}Finalized, 2 photos`));
      expect(text).toMatch(copies);
    },
  );

  test('of a reopened visit does not deny the copy of its earlier PDF', async () => {
    phone.answers.gallery = 'denied';
    await shootTwo();
    await tap('Review', 'Continue', 'Skip', 'Reopen as draft', 'Reopen as draft');
    expect(await ask()).toMatch(/apart from anything that you saved or shared earlier/);
  });
});
