import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PHONE_FRAME } from '@/constants/limits';
import type { LinkedZoom } from '@/hooks/review/compare/useLinkedZoom';
import { useMeasuredSize } from '@/hooks/shared/useMeasuredSize';
import { positionWarnings } from '@/rules/review/photoWarnings';
import { progressText, withFailure } from '@/rules/stamp/photoStatus';
import { qualityWarning } from '@/rules/stamp/quality';
import type { Size } from '@/types/geometry.types';
import type { Photo, StampFailure } from '@/types/photo.types';
import { containIn, knownSize } from '@/utils/size';
import { TakePane, type TakeName } from './TakePane';

interface TakeComparisonProps {
  takes: Record<TakeName, Photo>;
  failures: Record<string, StampFailure>;
  zoom: LinkedZoom;
  /** The take that fills the screen, if one does. */
  enlarged: TakeName | null;
  onEnlarge: (name: TakeName | null) => void;
}

const GAP = 4;
/** The header and the footer, to go by until the area is measured. */
const USUAL_CHROME = 206;

function halvesOf(area: Size, shape: Size): { half: Size; isBeside: boolean } {
  const beside = { ...area, width: (area.width - GAP) / 2 };
  const above = { ...area, height: (area.height - GAP) / 2 };
  const isBeside = containIn(shape, beside).width > containIn(shape, above).width;
  return { half: isBeside ? beside : above, isBeside };
}

/** Both takes in panes of one size, beside or above each other, whichever shows them larger. */
export function TakeComparison({
  takes,
  failures,
  zoom,
  enlarged,
  onEnlarge,
}: TakeComparisonProps): ReactNode {
  const window = useWindowDimensions();
  const [measured, onLayout] = useMeasuredSize();
  const area = measured ?? { width: window.width - 2 * GAP, height: window.height - USUAL_CHROME };
  const shape = knownSize(takes.Previous) ?? PHONE_FRAME;
  const { half, isBeside } = halvesOf(area, shape);

  const pane = (name: TakeName): ReactNode => {
    const photo = takes[name];
    const quality = qualityWarning({ ...photo, isQualityAccepted: false });
    const [warning] = withFailure(
      [...(quality ? [quality] : []), ...positionWarnings(photo)],
      failures[photo.id],
    );
    const text = warning?.text ?? progressText(photo, failures[photo.id]);
    return (
      <TakePane
        key={name}
        name={name}
        photo={photo}
        area={measured && (enlarged ? measured : half)}
        likelyShape={shape}
        status={text ? { text, tone: warning ? 'warning' : 'detail' } : null}
        zoom={zoom}
        isFullScreen={enlarged !== null}
        onToggleFullScreen={() => onEnlarge(enlarged ? null : name)}
      />
    );
  };

  return (
    <View style={[styles.panes, isBeside && styles.beside]} onLayout={onLayout}>
      {(enlarged ? [enlarged] : (['Previous', 'New'] as const)).map(pane)}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, gap: GAP, marginHorizontal: GAP },
  beside: { flexDirection: 'row' },
});
