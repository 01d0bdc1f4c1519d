import { phone } from '@test/phone/state';
import { openProfileStore } from './profileStore';

test('a setting that cannot be written goes back, and takes no later one with it', async () => {
  const profile = await openProfileStore();
  phone.fault = { at: phone.steps.length, kind: 'fail' };
  const [refused, taken] = [profile.change({ onlineLookup: false }), profile.change({ showMap: false })];
  expect(profile.get()).toMatchObject({ onlineLookup: false, showMap: false });
  await expect(refused).rejects.toThrow('injected');
  await taken;
  expect(profile.get()).toMatchObject({ onlineLookup: true, showMap: false });
  expect((await openProfileStore()).get()).toEqual(profile.get());
});
