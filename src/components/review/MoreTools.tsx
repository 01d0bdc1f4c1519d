import type { ReactNode } from 'react';
import { Tool, ToolRow } from '@/components/shared/ToolRow';
import { useServices } from '@/contexts/ServicesContext';
import { useSystemSheet } from '@/hooks/shared/useSystemSheet';
import { sharePhoto } from '@/services/review/sharePhoto';
import type { Photo } from '@/types/photo.types';

interface MoreToolsProps {
  photo: Photo;
  photoCount: number;
  showsOriginal: boolean;
  onShowOriginal: (isShown: boolean) => void;
  /** Absent when the visit is finalized. */
  onMove?: (places: number) => void;
}

/** What Preview keeps under More. It stays open, so that each further place of a move is one tap. */
export function MoreTools({
  photo,
  photoCount,
  showsOriginal,
  onShowOriginal,
  onMove,
}: MoreToolsProps): ReactNode {
  const services = useServices();
  const openSheet = useSystemSheet();
  const share = (): Promise<void> => openSheet('share the photo', () => sharePhoto(services, photo));
  return (
    <ToolRow>
      <Tool
        repeatable
        label="Original"
        icon="image"
        isOn={showsOriginal}
        onPress={() => onShowOriginal(!showsOriginal)}
      />
      {onMove && (
        <>
          <Tool
            repeatable
            label="Move earlier"
            icon="west"
            disabled={photo.slot === 1}
            onPress={() => onMove(-1)}
          />
          <Tool
            repeatable
            label="Move later"
            icon="east"
            disabled={photo.slot === photoCount}
            onPress={() => onMove(1)}
          />
        </>
      )}
      <Tool label="Share photo" icon="share" onPress={share} />
    </ToolRow>
  );
}
