import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import Sortable, { type SortableGridDragEndParams } from 'react-native-sortables';
import { MAX_PHOTOS } from '@/constants/limits';
import { DRAG_HOLD_MS } from '@/constants/review';
import type { PhotoWarning } from '@/rules/review/photoWarnings';
import { GUTTER } from '@/theme/metrics';
import type { Photo, StampFailure } from '@/types/photo.types';
import { FreeSlot } from './FreeSlot';
import { PhotoTile } from './PhotoTile';

const COLUMNS = 2;
const ROWS = MAX_PHOTOS / COLUMNS;
const GAP = 8;
const MIN_CELL_HEIGHT = 120;
/** The header and the footer, to go by until the grid is measured. */
const USUAL_CHROME = 114;

/** A photo, or the index of a free slot. */
type Cell = Photo | number;

const keyOf = (cell: Cell): string => (typeof cell === 'number' ? `free ${cell}` : cell.lineageId);

const cellHeightIn = (height: number): number =>
  Math.max(MIN_CELL_HEIGHT, Math.floor((height - (ROWS - 1) * GAP) / ROWS));

interface PhotoGridProps {
  photos: Photo[];
  warningsOf: (photo: Photo) => PhotoWarning[];
  failures: Record<string, StampFailure>;
  onOpen: (photo: Photo) => void;
  /** Absent when the visit is finalized. */
  changes?: {
    onAdd: () => void;
    onRetake: (photo: Photo) => void;
    onMove: (photo: Photo, places: number) => Promise<boolean>;
  };
}

/** All six slots share the screen's height, and scroll only when large text needs more. A held tile can be dragged. */
export function PhotoGrid({ photos, warningsOf, failures, onOpen, changes }: PhotoGridProps): ReactNode {
  // The guess is usually right, and then measuring draws nothing again.
  const [minHeight, setMinHeight] = useState(cellHeightIn(useWindowDimensions().height - USUAL_CHROME));

  // A browser ends a drag with a click on the tile.
  const isDragging = useRef(false);
  // The library keeps an order of its own, which must not outlast a move that was not stored.
  const [failedMoves, setFailedMoves] = useState(0);
  const drop = async ({ key, fromIndex, toIndex }: SortableGridDragEndParams<Cell>): Promise<void> => {
    const photo = photos.find(({ lineageId }) => lineageId === key);
    if (!photo || fromIndex === toIndex) return;
    if (!(await changes?.onMove(photo, toIndex - fromIndex))) setFailedMoves((count) => count + 1);
  };

  const renderCell = ({ item }: { item: Cell }): ReactNode => (
    <Sortable.Handle
      mode={typeof item !== 'number' && changes ? 'draggable' : 'fixed-order'}
      style={{ minHeight }}
    >
      {typeof item === 'number' ? (
        <FreeSlot onAdd={item === photos.length ? changes?.onAdd : undefined} />
      ) : (
        <PhotoTile
          photo={item}
          warnings={warningsOf(item)}
          failure={failures[item.id]}
          onOpen={() => !isDragging.current && onOpen(item)}
          onRetake={changes && (() => changes.onRetake(item))}
        />
      )}
    </Sortable.Handle>
  );

  return (
    <ScrollView
      contentContainerStyle={styles.grid}
      onLayout={({ nativeEvent }) => setMinHeight(cellHeightIn(nativeEvent.layout.height))}
    >
      <Sortable.Grid
        key={failedMoves}
        customHandle
        columns={COLUMNS}
        rowGap={GAP}
        columnGap={GAP}
        data={Array.from({ length: MAX_PHOTOS }, (_, index): Cell => photos[index] ?? index)}
        keyExtractor={keyOf}
        renderItem={renderCell}
        dragActivationDelay={DRAG_HOLD_MS}
        activeItemScale={1.04}
        itemEntering={null}
        itemExiting={null}
        itemsLayoutTransitionMode="reorder"
        onDragStart={() => void (isDragging.current = true)}
        onDragEnd={drop}
        onActiveItemDropped={() => void (isDragging.current = false)}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: GUTTER },
});
