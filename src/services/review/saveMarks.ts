import { storableMarks } from '@/rules/stamp/marks';
import { withStampInputs } from '@/rules/stamp/photoNeeds';
import type { Services } from '@/services/services.types';
import type { Marks } from '@/types/marks.types';
import type { PhotoKey } from '@/types/photo.types';

/** Resolves once the marks are stored. From then on the old stamp cannot leave the app; the new one follows. */
export async function saveMarks({ visits }: Services, key: PhotoKey, drawn: Marks): Promise<void> {
  const marks = storableMarks(drawn);
  await visits.changeDraftPhotos(key.visitId, (photos) => withStampInputs(photos, key.id, { marks }));
}
