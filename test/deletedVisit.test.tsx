import { act, screen } from '@testing-library/react-native';
import { eraseVisit } from '@/services/storage/erase';
import { listVisits } from '@/services/storage/queries';
import { VISIT_GONE } from '@/services/storage/visitStore';
import { saveFields } from '@/services/visit/drafts';
import {
  atEveryStep,
  fillIn,
  FIX,
  pass,
  restart,
  settle,
  shoot,
  shootAll,
  startWithVisit,
  VISIT,
} from './field';
import { rows } from './phone/sqlite';
import { phone, storedPaths } from './phone/state';
import { FIELDS } from './samples';
import { launch, sees, wait } from './screens';

describe('a deleted id is never used again', () => {
  test('whenever its form is typed in: while its files are erased, afterwards, or after a restart', () =>
    atEveryStep(async (arm) => {
      const app = await startWithVisit();
      await shootAll(app, 'a');
      arm();
      const told = await eraseVisit(app, VISIT).then(() => 'Visit deleted', String);
      if (!told.includes('Visit deleted')) return;
      await expect(fillIn(app, FIELDS)).rejects.toThrow();
      await expect(shoot(app, 'b')).rejects.toThrow();

      const restarted = await restart();
      await expect(fillIn(restarted, FIELDS)).rejects.toThrow(VISIT_GONE);
      expect([rows('SELECT id FROM visits'), rows('SELECT id FROM photos'), storedPaths()]).toEqual([
        [],
        [],
        [],
      ]);
    }));

  test('its form says so, even if it was opened for a new visit', async () => {
    await eraseVisit(await startWithVisit(), VISIT);
    await launch();
    const { navigate } = screen.UNSAFE_root.findAll(({ props }) => props.navigation?.navigate)[0].props
      .navigation;
    act(() => navigate('VisitForm', { visitId: VISIT, isNew: 'yes' }));
    await wait();
    expect([sees(VISIT_GONE), screen.queryByLabelText('Activity')]).toEqual([true, null]);
  });

  test('a new visit that is emptied is not deleted: the next key brings it back, whatever happened between', () =>
    atEveryStep(async (arm) => {
      const type = (app, borrower: string) =>
        saveFields(app, 'new', () => ({ typed: { borrower }, isProvisional: true }));
      const app = await startWithVisit();
      await type(app, 'a');
      arm();
      await type(app, '').catch(() => {});
      const restarted = await restart();
      await Promise.all([type(restarted, 'b'), type(restarted, ''), type(restarted, 'c')]);
      expect(await listVisits(restarted.database, 1)).toMatchObject([{ id: 'new', borrower: 'c' }]);
    }));
});

describe('a lookup that ends after a visit was deleted', () => {
  const cachedSpots = () => rows('SELECT key FROM geoCache').map(({ key }) => key);
  const slowly = () =>
    jest.spyOn(jest.requireMock('expo-location'), 'reverseGeocodeAsync').mockImplementation(async () => {
      await new Promise((resolve) => setTimeout(resolve, 1_000));
      return [{ streetNumber: '4', street: 'Main Rd', city: 'Pune', postalCode: '411001' }];
    });
  afterEach(() => jest.restoreAllMocks());

  test("leaves nothing of that visit's places, and keeps those of another", async () => {
    const app = await startWithVisit();
    await fillIn(app, FIELDS, 'other');
    slowly();
    await shoot(app, 'a');
    await shoot(app, 'b', { visitId: 'other', fix: { ...FIX, lat: 19.0769 } });
    const passedByTheCamera = app.addresses.find({ lat: 18.53, lon: 73.86 });
    await settle();
    await eraseVisit(app, VISIT);
    await pass(20_000);
    expect((await passedByTheCamera).outcome).toBe('found');
    expect(cachedSpots()).toEqual(['19.0769,73.8567']);
  });

  test('is kept if a camera that opened later asked for it', async () => {
    const app = await startWithVisit();
    await eraseVisit(app, VISIT);
    app.addresses.cameraOpened();
    await app.addresses.find(FIX);
    expect([cachedSpots(), phone.geocoderCalls.length]).toEqual([['18.5204,73.8567'], 1]);
  });
});
