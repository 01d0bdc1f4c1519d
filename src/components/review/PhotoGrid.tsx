import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MAX_PHOTOS } from '@/constants/limits';
import { useTileDrag } from '@/hooks/review/useTileDrag';
import { useMeasuredSize } from '@/hooks/shared/useMeasuredSize';
import { cellAt, layoutGrid } from '@/rules/review/gridLayout';
import { aboveBand } from '@/rules/review/tilePicture';
import { GUTTER, textScale } from '@/theme/metrics';
import type { Size } from '@/types/geometry.types';
import type { Photo, StampFailure } from '@/types/photo.types';
import type { PhotoWarning } from '@/types/warning.types';
import { AddPhotoCell } from './AddPhotoCell';
import { GridCell } from './GridCell';
import { PhotoTile, TILE_TEXT } from './PhotoTile';
import { EarlierTile } from './repeat/EarlierTile';

const MARGIN = { x: GUTTER, y: 6 };

interface PhotoGridProps {
  photos: Photo[];
  /** The last visit's photos that are still to be repeated. */
  earlier: Photo[];
  warningsOf: (photo: Photo) => PhotoWarning[];
  failures: Record<string, StampFailure>;
  onOpen: (photo: Photo) => void;
  /** Absent when the visit is finalized. */
  changes?: {
    onAdd: () => void;
    onRepeat: (earlier: Photo) => void;
    onRetake: (photo: Photo) => void;
    onMove: (photo: Photo, places: number) => Promise<boolean>;
  };
}

function Cells({
  photos,
  earlier,
  warningsOf,
  failures,
  onOpen,
  changes,
  area,
}: PhotoGridProps & { area: Size }): ReactNode {
  const drag = useTileDrag(photos, changes?.onMove);
  const hasAdd = changes !== undefined && photos.length < MAX_PHOTOS;
  const { tiles, add, height } = layoutGrid(
    [...photos, ...earlier].map(aboveBand),
    hasAdd,
    area,
    Math.min(textScale(), TILE_TEXT.maxFontSizeMultiplier),
  );

  const tile = (photo: Photo): ReactNode => {
    const box = tiles[drag.order.indexOf(photo)];
    return (
      box && (
        <GridCell
          key={photo.lineageId}
          name={`photo ${photo.slot}`}
          box={box}
          canDrag={changes !== undefined}
          isInScroller={height > area.height + 1}
          onDrag={(finger) => drag.holdOver(photo, cellAt(add ? [...tiles, add] : tiles, finger))}
          onRelease={(isDropped) => void drag.release(photo, isDropped)}
        >
          <PhotoTile
            photo={photo}
            size={box}
            warnings={warningsOf(photo)}
            failure={failures[photo.id]}
            onOpen={() => !drag.isDragging() && onOpen(photo)}
            onRetake={changes && (() => changes.onRetake(photo))}
          />
        </GridCell>
      )
    );
  };

  const earlierTile = (photo: Photo, index: number): ReactNode => {
    const box = tiles[photos.length + index];
    return (
      box && <EarlierTile key={photo.id} photo={photo} box={box} onRepeat={() => changes?.onRepeat(photo)} />
    );
  };

  return (
    <View style={[styles.cells, { height }]}>
      {photos.map(tile)}
      {earlier.map(earlierTile)}
      {add && changes && <AddPhotoCell box={add} onAdd={changes.onAdd} />}
    </View>
  );
}

/** The photos and Add photo share all the room that there is. A held tile can be dragged to another place. */
export function PhotoGrid(props: PhotoGridProps): ReactNode {
  const [size, onLayout, ref] = useMeasuredSize();
  const area = size && { width: size.width - 2 * MARGIN.x, height: Math.floor(size.height) - 2 * MARGIN.y };
  return (
    <View ref={ref} style={styles.fill} onLayout={onLayout}>
      <ScrollView bounces={false}>{area && <Cells {...props} area={area} />}</ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  cells: { marginHorizontal: MARGIN.x, marginVertical: MARGIN.y },
});
