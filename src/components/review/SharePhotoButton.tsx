import { useState, type ReactNode } from 'react';
import { IconButton } from '@/components/shared/Button';
import { useNotices } from '@/contexts/NoticeContext';
import { useServices } from '@/contexts/ServicesContext';
import { sharePhoto } from '@/services/review/sharePhoto';
import type { Photo } from '@/types/photo.types';

/** Off while it works, since Android rejects a second share sheet. */
export function SharePhotoButton({ photo }: { photo: Photo }): ReactNode {
  const services = useServices();
  const { attempt } = useNotices();
  const [isSharing, setIsSharing] = useState(false);
  const share = async (): Promise<void> => {
    setIsSharing(true);
    await attempt('share the photo', () => sharePhoto(services, photo));
    setIsSharing(false);
  };
  return <IconButton label="Share photo" icon="share" color="detail" disabled={isSharing} onPress={share} />;
}
