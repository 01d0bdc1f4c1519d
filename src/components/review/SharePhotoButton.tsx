import type { ReactNode } from 'react';
import { IconButton } from '@/components/shared/Button';
import { useServices } from '@/contexts/ServicesContext';
import { useSystemSheet } from '@/hooks/shared/useSystemSheet';
import { sharePhoto } from '@/services/review/sharePhoto';
import type { Photo } from '@/types/photo.types';

export function SharePhotoButton({ photo }: { photo: Photo }): ReactNode {
  const services = useServices();
  const openSheet = useSystemSheet();
  const share = (): Promise<void> => openSheet('share the photo', () => sharePhoto(services, photo));
  return <IconButton label="Share photo" icon="share" color="detail" onPress={share} />;
}
