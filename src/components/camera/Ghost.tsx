import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EarlierImage } from '@/components/review/repeat/EarlierImage';
import { StoredImage } from '@/components/shared/StoredImage';
import { ghostTurns } from '@/rules/camera/ghost';
import { cleanImageOf } from '@/rules/shared/paths';
import { turnedSize } from '@/rules/stamp/marks';
import { BAND_SHARE } from '@/rules/stamp/stampBand';
import type { Size } from '@/types/geometry.types';
import type { Photo } from '@/types/photo.types';
import { containIn, knownSize } from '@/utils/size';

interface GhostProps extends Size {
  photo: Photo;
  /** A photo of the last visit shows as it was stamped, so that what was hidden stays hidden. */
  isEarlier: boolean;
  isMirrored: boolean;
  /** One that is not shown is still loaded, ready for its turn. */
  isShown: boolean;
}

/** A stamp without its band, which would mix with the live one. */
function AboveBand({ photo, area }: { photo: Photo; area: Size }): ReactNode {
  const size = containIn(knownSize(photo) ?? area, area);
  return (
    <View style={size}>
      <View style={[styles.clipped, { height: size.height * (1 - BAND_SHARE) }]}>
        <View style={size}>
          <EarlierImage isLarge photo={photo} />
        </View>
      </View>
    </View>
  );
}

/** An old shot, faint, for framing a new one. It lies over the camera and cannot reach the image. */
export const Ghost = memo(function Ghost({
  photo,
  isEarlier,
  isMirrored,
  isShown,
  ...frame
}: GhostProps): ReactNode {
  const stampTurns = isEarlier ? photo.marks.turns : 0;
  const turns = (ghostTurns(photo, frame) - stampTurns + 4) % 4;
  const size = turnedSize(frame, turns);
  const transform = [{ scaleX: isMirrored ? -1 : 1 }, { rotate: `${90 * turns}deg` }];
  return (
    <View
      testID={isShown ? 'ghost' : undefined}
      style={[styles.layer, styles.centred, { opacity: isShown ? 0.3 : 0 }]}
    >
      <View style={[size, styles.centred, { transform }]}>
        {isEarlier ? <AboveBand photo={photo} area={size} /> : <StoredImage path={cleanImageOf(photo)} />}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  centred: { alignItems: 'center', justifyContent: 'center' },
  clipped: { overflow: 'hidden' },
});
