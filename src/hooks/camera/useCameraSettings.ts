import { useEffect, useState } from 'react';
import { cameraMemory } from '@/services/camera/cameraMemory';
import type { CameraSettings, Lens } from '@/types/camera.types';
import type { Photo } from '@/types/photo.types';

const WIDEST_REAR: Lens = { isFront: false, zoom: 0 };

function settingsFor({ isFront, zoom }: Lens = WIDEST_REAR): CameraSettings {
  const { frontFlash, rearFlash } = cameraMemory.get();
  return { isFront, zoom, flash: isFront ? frontFlash : rearFlash };
}

/** Each `ghost` brings its own lens and zoom, so that it lines up. Otherwise the visit's camera opens as it was left. */
export function useCameraSettings(
  ghost: Photo | undefined,
  isRetake: boolean,
): [CameraSettings, (changes: Partial<CameraSettings>) => void] {
  const ghostId = ghost?.id;
  const [settings, setSettings] = useState(() => {
    const { lens } = cameraMemory.get();
    return settingsFor(lens && lens.ghostId === ghostId ? lens : ghost);
  });
  const [linedUpId, setLinedUpId] = useState(ghostId);
  if (linedUpId !== ghostId) {
    setLinedUpId(ghostId);
    setSettings(settingsFor(ghost));
  }

  useEffect(() => {
    const { flash, ...lens } = settings;
    cameraMemory.keep(lens.isFront ? { frontFlash: flash } : { rearFlash: flash });
    if (!isRetake) cameraMemory.keep({ lens: { ...lens, ghostId } });
  }, [settings, ghostId, isRetake]);
  return [settings, (changes) => setSettings((current) => ({ ...current, ...changes }))];
}
