import { screen } from '@testing-library/react-native';
import { rows } from './phone/sqlite';
import { phone } from './phone/state';
import { fill, launch, relaunch, sees, tap } from './screens';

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
