import exifr from 'exifr';
import { Platform } from 'react-native';
import { FIX, live, settle, shoot, startWithVisit } from './field';
import { storedBytes } from './phone/state';

test.each([-90, 560])(
  'a height of %i m is in EXIF only on iOS, which gives it above sea level',
  async (altitudeM) => {
    const app = await startWithVisit();
    await shoot(app, 'quay', { fix: { ...FIX, altitudeM } });
    await settle();
    const [{ stampedPath }] = await live(app);
    const { GPSAltitude, latitude } = await exifr.parse(storedBytes(stampedPath));
    expect(latitude).toBeCloseTo(FIX.lat);
    expect(GPSAltitude).toBe(Platform.OS === 'ios' ? Math.abs(altitudeM) : undefined);
  },
);
