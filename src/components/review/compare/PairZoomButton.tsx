import type { ReactNode } from 'react';
import { IconButton } from '@/components/shared/Button';
import type { LinkedZoom } from '@/hooks/review/compare/useLinkedZoom';

export function PairZoomButton({ zoom }: { zoom: LinkedZoom }): ReactNode {
  return (
    <IconButton
      label={zoom.isZoomed ? 'Zoom out' : 'Zoom in'}
      icon={zoom.isZoomed ? 'zoom-out' : 'zoom-in'}
      onPress={zoom.toggle}
    />
  );
}
