import { useEffect, type ReactNode } from 'react';
import { StoredImage } from '@/components/shared/StoredImage';
import { useServices } from '@/contexts/ServicesContext';
import { largeImageOf, smallImageOf } from '@/rules/shared/paths';
import { stampShowsMarks } from '@/rules/stamp/photoNeeds';
import { bestEffort } from '@/services/shared/errorLog';
import type { Photo, PhotoKey } from '@/types/photo.types';

/** Draws nothing, and has the stamp made. No screen of its own visit is open to do that. */
function AwaitedStamp({ id, visitId }: PhotoKey): ReactNode {
  const { stamps } = useServices();
  useEffect(() => void bestEffort('stamp a photo', stamps.ensure({ id, visitId })), [stamps, id, visitId]);
  return null;
}

/** Fills its parent with a photo of the last visit. Only a stamp with all its marks will do, so nothing hidden shows. */
export function EarlierImage({ photo, isLarge }: { photo: Photo; isLarge?: boolean }): ReactNode {
  const awaited = <AwaitedStamp id={photo.id} visitId={photo.visitId} />;
  if (!stampShowsMarks(photo)) return awaited;
  return (
    <StoredImage path={(isLarge ? largeImageOf : smallImageOf)(photo)} resizeMode="cover" failure={awaited} />
  );
}
