import { useEffect, useState } from 'react';
import { useIsForeground } from '@/hooks/shared/useIsForeground';
import { publicStorage } from '@/services/report/publicStorage';
import { cameraAccess, locationAccess } from '@/services/shared/permissions';
import type { CameraAccess, LocationAccess } from '@/types/access.types';

const STATUS_TEXT: Record<CameraAccess | LocationAccess, string> = {
  granted: 'Allowed',
  refused: 'Denied',
  unasked: 'Not asked yet',
  missing: 'No camera found',
  approximate: 'Approximate only',
  off: 'Switched off',
};
const PERMISSIONS = { Camera: cameraAccess, Location: locationAccess, Storage: publicStorage.galleryAccess };

export interface PermissionRow {
  name: string;
  status: string;
}

/** Read again on each return from system settings. Asks for nothing. */
export function usePermissionList(): PermissionRow[] {
  const isForeground = useIsForeground();
  const [rows, setRows] = useState<PermissionRow[]>([]);
  useEffect(() => {
    const reading = Object.entries(PERMISSIONS).map(async ([name, read]) => {
      return {
        name,
        status: await read(false).then(
          (access) => STATUS_TEXT[access],
          () => 'Unknown',
        ),
      };
    });
    Promise.all(reading).then(setRows);
  }, [isForeground]);
  return rows;
}
