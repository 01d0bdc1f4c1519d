import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PHONE_FRAME } from '@/constants/limits';
import type { LinkedZoom } from '@/hooks/review/compare/useLinkedZoom';
import { useMeasuredSize } from '@/hooks/shared/useMeasuredSize';
import { positionFlags } from '@/rules/review/photoFlags';
import { progressText, withTrouble } from '@/rules/stamp/photoStatus';
import { qualityFlag } from '@/rules/stamp/quality';
import type { Size } from '@/types/geometry.types';
import type { Photo, StampTrouble } from '@/types/photo.types';
import { containIn } from '@/utils/size';
import { TakePane, type TakeName } from './TakePane';

interface TakeComparisonProps {
  takes: Record<TakeName, Photo>;
  troubles: Record<string, StampTrouble>;
  zoom: LinkedZoom;
  /** The take that fills the screen, if one does. */
  enlarged: TakeName | null;
  onEnlarge: (name: TakeName | null) => void;
}

function isLargerBeside(shape: Size, area: Size): boolean {
  const beside = containIn(shape, { ...area, width: area.width / 2 });
  return beside.width > containIn(shape, { ...area, height: area.height / 2 }).width;
}

/** Both takes in panes of one size, beside or above each other, whichever shows them larger. */
export function TakeComparison({
  takes,
  troubles,
  zoom,
  enlarged,
  onEnlarge,
}: TakeComparisonProps): ReactNode {
  const [area, onLayout] = useMeasuredSize();
  const { width, height } = takes.Previous;
  const shape = width && height ? { width, height } : PHONE_FRAME;

  const pane = (name: TakeName): ReactNode => {
    const photo = takes[name];
    const hint = qualityFlag({ ...photo, isHintDismissed: false });
    const [fault] = withTrouble([...(hint ? [hint] : []), ...positionFlags(photo)], troubles[photo.id]);
    const text = fault?.text ?? progressText(photo, troubles[photo.id]);
    return (
      <TakePane
        key={name}
        name={name}
        photo={photo}
        likelyShape={shape}
        status={text ? { text, tone: fault ? 'warning' : 'detail' } : null}
        zoom={zoom}
        isFullScreen={enlarged !== null}
        onToggleFullScreen={() => onEnlarge(enlarged ? null : name)}
      />
    );
  };

  return (
    <View style={[styles.panes, area && isLargerBeside(shape, area) && styles.beside]} onLayout={onLayout}>
      {area && (enlarged ? [enlarged] : (['Previous', 'New'] as const)).map(pane)}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, gap: 4, marginHorizontal: 4 },
  beside: { flexDirection: 'row' },
});
