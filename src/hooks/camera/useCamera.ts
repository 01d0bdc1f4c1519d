import { useCallback, useEffect, useState } from 'react';
import { CAMERA_START_MS } from '@/constants/camera';
import { useIsForeground } from '@/hooks/shared/useIsForeground';
import { logFailure } from '@/services/shared/errorLog';
import { keepScreenAwake } from '@/services/shared/system';
import type { CameraAccess } from '@/types/access.types';
import type { CameraFeed, CameraSettings, CameraFailureKind } from '@/types/camera.types';
import type { Photo } from '@/types/photo.types';
import { useCameraAccess } from './useCameraAccess';
import { useCameraSettings } from './useCameraSettings';

export interface Camera {
  access: CameraAccess;
  failure: CameraFailureKind | null;
  /** Whether there should be a viewfinder. */
  isWanted: boolean;
  feed: CameraFeed | null;
  settings: CameraSettings;
  adjust: (changes: Partial<Pick<CameraSettings, 'flash' | 'zoom'>>) => void;
  switchLens: () => void;
  retry: () => void;
  onFeed: (feed: CameraFeed | null) => void;
  onFailure: (cause: unknown) => void;
}

export function useCamera(ghost: Photo | undefined, isRetake: boolean): Camera {
  const isForeground = useIsForeground();
  const access = useCameraAccess(isForeground);
  const [settings, adjust] = useCameraSettings(ghost, isRetake);
  const [feed, onFeed] = useState<CameraFeed | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const isWanted = access === 'granted' && isForeground && !hasFailed;

  const onFailure = useCallback((cause: unknown): void => {
    logFailure('start the camera', cause);
    setHasFailed(true);
  }, []);

  // Android reports only a camera that opened. One that is busy or disabled says nothing.
  useEffect(() => {
    if (!isWanted || feed) return;
    const timer = setTimeout(() => onFailure(new Error('the camera gave no frames')), CAMERA_START_MS);
    return () => clearTimeout(timer);
  }, [isWanted, feed, settings.isFront, onFailure]);

  useEffect(() => (isWanted ? keepScreenAwake() : undefined), [isWanted]);

  return {
    access,
    failure: access === 'refused' || access === 'missing' ? access : hasFailed ? 'failed' : null,
    isWanted,
    feed,
    settings,
    adjust,
    switchLens() {
      // The flash starts over too: Android throws if a screen flash reaches the rear camera.
      adjust({ isFront: !settings.isFront, zoom: 0, flash: 'off' });
      setHasFailed(false);
    },
    retry: () => setHasFailed(false),
    onFeed,
    onFailure,
  };
}
