import type { ReactNode } from 'react';
import { Button } from '@/components/shared/Button';
import { Explanation } from '@/components/shared/Explanation';
import { SystemSettingsButton } from '@/components/shared/SystemSettingsButton';
import type { CameraFailureKind } from '@/types/camera.types';

export const CAMERA_FAILURES: Record<CameraFailureKind, { title: string; text: string }> = {
  refused: {
    title: 'Camera access is denied',
    text: 'The app needs the camera to photograph the site. Allow it in system settings.',
  },
  missing: { title: 'No camera found', text: 'This device has no camera that the app can use.' },
  failed: {
    title: 'The camera did not start',
    text: 'Another app may be using it, or it may be switched off in system settings.',
  },
};

export function CameraFailure({
  failure,
  onRetry,
}: {
  failure: CameraFailureKind;
  onRetry: () => void;
}): ReactNode {
  return (
    <Explanation icon="no-photography" {...CAMERA_FAILURES[failure]}>
      {failure === 'refused' && <SystemSettingsButton />}
      {failure === 'failed' && <Button label="Try again" kind="main" onPress={onRetry} />}
    </Explanation>
  );
}
