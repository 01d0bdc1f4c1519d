import type { Services } from '@/services/services.types';
import { shareFile } from '@/services/shared/shareFile';
import { currentStamp } from '@/services/stamp/currentStamp';
import type { PhotoKey } from '@/types/photo.types';

export async function sharePhoto(services: Services, key: PhotoKey): Promise<void> {
  await shareFile((await currentStamp(services, key)).stampedPath);
}
