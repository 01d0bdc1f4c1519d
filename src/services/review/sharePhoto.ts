import { stampToSend } from '@/services/report/sendOut';
import type { Services } from '@/services/services.types';
import { shareFile } from '@/services/shared/shareFile';
import type { PhotoKey } from '@/types/photo.types';

export async function sharePhoto(services: Services, key: PhotoKey): Promise<void> {
  await shareFile(await stampToSend(services, key, 'share'));
}
