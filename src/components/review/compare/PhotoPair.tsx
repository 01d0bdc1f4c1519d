import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PHONE_FRAME } from '@/constants/limits';
import type { LinkedZoom } from '@/hooks/review/compare/useLinkedZoom';
import { useMeasuredSize } from '@/hooks/shared/useMeasuredSize';
import { markedSize } from '@/rules/stamp/marks';
import type { Size } from '@/types/geometry.types';
import { containIn } from '@/utils/size';
import { PairPane, type PairSide } from './PairPane';

interface PhotoPairProps {
  sides: [PairSide, PairSide];
  zoom: LinkedZoom;
  /** The name of the side that fills the screen, if one does. */
  enlarged: string | null;
  onEnlarge: (name: string | null) => void;
}

const GAP = 4;

function halvesOf(area: Size, shape: Size): { half: Size; isBeside: boolean } {
  const beside = { ...area, width: (area.width - GAP) / 2 };
  const above = { ...area, height: (area.height - GAP) / 2 };
  const isBeside = containIn(shape, beside).width > containIn(shape, above).width;
  return { half: isBeside ? beside : above, isBeside };
}

/** Two photos in panes of one size, beside or above each other, whichever shows them larger. */
export function PhotoPair({ sides, zoom, enlarged, onEnlarge }: PhotoPairProps): ReactNode {
  const [area, onLayout, ref] = useMeasuredSize();
  const shape = markedSize(sides[0].photo) ?? PHONE_FRAME;
  const halves = area && halvesOf(area, shape);
  const shown = sides.filter(({ name }) => enlarged === null || enlarged === name);

  return (
    <View ref={ref} style={[styles.panes, halves?.isBeside && styles.beside]} onLayout={onLayout}>
      {halves &&
        shown.map((side) => (
          <PairPane
            key={side.name}
            side={side}
            area={enlarged ? area : halves.half}
            likelyShape={shape}
            zoom={zoom}
            isFullScreen={enlarged !== null}
            onToggleFullScreen={() => onEnlarge(enlarged ? null : side.name)}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, gap: GAP, marginHorizontal: GAP, marginBottom: GAP },
  beside: { flexDirection: 'row' },
});
