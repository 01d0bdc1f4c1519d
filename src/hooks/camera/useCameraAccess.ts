import { useEffect, useRef, useState } from 'react';
import { bestEffort } from '@/services/shared/errorLog';
import { cameraAccess, wasCameraGranted } from '@/services/shared/permissions';
import type { CameraAccess } from '@/types/access.types';

const CHECK_INTERVAL_MS = 1_500;

/** Asks once, then keeps looking: the permission can change in system settings at any time. */
export function useCameraAccess(isActive: boolean): CameraAccess {
  const [access, setAccess] = useState<CameraAccess>(wasCameraGranted() ? 'granted' : 'unasked');
  const question = useRef<Promise<void>>(null);

  useEffect(() => {
    if (!isActive) return;
    // Android's permission dialog sends the app to the background and back, which must not ask again.
    const asked = (question.current ??= cameraAccess(true).then(
      (answer) => setAccess(answer === 'unasked' ? 'refused' : answer),
      () => setAccess('missing'),
    ));
    const check = async (): Promise<void> => {
      await asked;
      const answer = await cameraAccess(false);
      if (answer !== 'unasked') setAccess(answer);
    };
    bestEffort('read the camera permission', check());
    const timer = setInterval(() => bestEffort('read the camera permission', check()), CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isActive]);

  return access;
}
