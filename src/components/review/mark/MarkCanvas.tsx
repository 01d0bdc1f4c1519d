import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Turned } from '@/components/review/Turned';
import { StoredImage } from '@/components/shared/StoredImage';
import { MarkFigures } from '@/components/stamp/MarkFigures';
import { StampBand } from '@/components/stamp/StampBand';
import type { MarkEditor } from '@/hooks/review/mark/useMarkEditor';
import { useMarkTouches } from '@/hooks/review/mark/useMarkTouches';
import { marksText } from '@/rules/review/mark/markWords';
import { cleanImageOf, smallImageOf } from '@/rules/shared/paths';
import { turnedSize } from '@/rules/stamp/marks';
import { layoutBand } from '@/rules/stamp/stampBand';
import type { Photo } from '@/types/photo.types';
import { DraggedShape, Handles } from './ActiveShape';

interface MarkCanvasProps {
  photo: Photo;
  editor: MarkEditor;
  stage: NonNullable<MarkEditor['stage']>;
  /** The photo's file cannot be drawn. */
  onFailure: () => void;
}

function CallWhenShown({ call }: { call: () => void }): ReactNode {
  useEffect(call, [call]);
  return null;
}

/** The photo as its stamp will show it, but for a faint band, under the inspector's fingers. */
export function MarkCanvas({ photo, editor, stage, onFailure }: MarkCanvasProps): ReactNode {
  const { marks, view } = editor;
  const { canvas, pixels } = stage;
  const { gesture, activeBox, dragged } = useMarkTouches(editor, stage);
  const [isDrawn, setIsDrawn] = useState(false);
  const zoom = useAnimatedStyle(() => {
    const { x, y, scale } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  const resting = { ...marks, shapes: marks.shapes.filter((_, index) => index !== dragged?.index) };

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.area}>
        <Animated.View
          testID="mark-canvas"
          accessible
          role="img"
          aria-label={`Photo ${photo.slot}, ${marksText(marks)}`}
          style={[styles.canvas, canvas, zoom]}
        >
          {!isDrawn && marks.turns === photo.stampedFrom?.marks.turns && (
            <StoredImage path={smallImageOf(photo)} />
          )}
          <Turned size={canvas} turns={marks.turns}>
            <StoredImage
              path={cleanImageOf(photo)}
              zoomArea={turnedSize(canvas, marks.turns)}
              failure={<CallWhenShown call={onFailure} />}
              onSettled={isDrawn ? undefined : () => setIsDrawn(true)}
            />
          </Turned>
          <MarkFigures marks={resting} size={canvas} pixels={pixels} />
          {dragged && <DraggedShape kind={dragged.kind} box={activeBox} canvas={canvas} />}
          {isDrawn && (
            <View style={styles.faint} aria-hidden>
              <StampBand band={layoutBand({ ...photo, marks }, canvas)} />
            </View>
          )}
        </Animated.View>
        <Handles box={activeBox} view={view} stage={stage} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  canvas: { overflow: 'hidden' },
  faint: { position: 'absolute', inset: 0, opacity: 0.45, pointerEvents: 'none' },
});
