import { useEffect, useState } from 'react';
import { cameraMemory } from '@/services/camera/cameraMemory';
import type { CameraSettings, Lens } from '@/types/camera.types';
import type { Photo } from '@/types/photo.types';

const WIDEST_REAR: Lens = { isFront: false, zoom: 0 };

function settingsFor({ isFront, zoom }: Lens): CameraSettings {
  const { frontFlash, rearFlash } = cameraMemory.get();
  return { isFront, zoom, flash: isFront ? frontFlash : rearFlash };
}

/** The camera opens as it was left. A retake takes the lens and zoom of its photo, so that the ghost lines up. */
export function useCameraSettings(
  retaken?: Photo,
): [CameraSettings, (changes: Partial<CameraSettings>) => void] {
  const [settings, setSettings] = useState(() =>
    settingsFor(retaken ?? cameraMemory.get().lens ?? WIDEST_REAR),
  );
  const isRetake = retaken !== undefined;
  useEffect(() => {
    const { flash, ...lens } = settings;
    cameraMemory.keep({ [lens.isFront ? 'frontFlash' : 'rearFlash']: flash, ...(!isRetake && { lens }) });
  }, [settings, isRetake]);
  return [settings, (changes) => setSettings((current) => ({ ...current, ...changes }))];
}
