import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { StoredImage } from '@/components/shared/StoredImage';
import { MarkFigures } from '@/components/stamp/MarkFigures';
import { StampBand } from '@/components/stamp/StampBand';
import { cleanImageOf } from '@/rules/shared/paths';
import { markedSize } from '@/rules/stamp/marks';
import { stampShowsMarks } from '@/rules/stamp/photoNeeds';
import { layoutBand } from '@/rules/stamp/stampBand';
import { palette } from '@/theme/colors';
import type { Size } from '@/types/geometry.types';
import type { Photo } from '@/types/photo.types';
import { containIn } from '@/utils/size';
import { Turned } from './Turned';

/** What the photo's next stamp will show, put together on the screen. */
function NextStamp({ photo, area }: { photo: Photo; area: Size }): ReactNode {
  const { marks, stampedFrom } = photo;
  const pixels = markedSize(photo) ?? area;
  const size = containIn(pixels, area);
  // Until the clean image is decoded the old stamp shows through, unless it lies another way.
  const isTurnedSince = marks.turns !== stampedFrom?.marks.turns;
  return (
    <View testID="next-stamp" style={[styles.layer, isTurnedSince && styles.opaque]} aria-hidden>
      <View style={size}>
        <Turned size={size} turns={marks.turns}>
          <StoredImage path={cleanImageOf(photo)} />
        </Turned>
        <MarkFigures marks={marks} size={size} pixels={pixels} />
        <StampBand band={layoutBand(photo, size)} />
      </View>
    </View>
  );
}

interface StampedImageProps extends ComponentProps<typeof StoredImage> {
  photo: Photo;
  /** The parent's size. */
  area: Size;
  /** `path` is the photo without band and marks, and is meant to be. */
  isBare?: boolean;
}

/** A photo's stamp or thumbnail. New marks show over it at once, until a stamp that has them is drawn. */
export function StampedImage({ photo, area, isBare, onSettled, ...image }: StampedImageProps): ReactNode {
  const lacksMarks = !isBare && photo.stampedPath !== null && !stampShowsMarks(photo);
  const [outdatedPath, setOutdatedPath] = useState<string | null>(null);
  if (lacksMarks && outdatedPath !== image.path) setOutdatedPath(image.path);
  const isLoadingNew = !isBare && outdatedPath !== null && outdatedPath !== image.path;
  const settle = (): void => {
    setOutdatedPath(null);
    onSettled?.();
  };
  return (
    <>
      <StoredImage {...image} onSettled={isLoadingNew ? settle : onSettled} />
      {(lacksMarks || isLoadingNew) && <NextStamp photo={photo} area={area} />}
    </>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  opaque: { backgroundColor: palette.black },
});
