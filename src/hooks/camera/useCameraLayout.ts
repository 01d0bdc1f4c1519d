import { Dimensions, useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PHONE_FRAME } from '@/constants/limits';
import { useIsWide } from '@/hooks/shared/useIsWide';
import { useMeasuredSize } from '@/hooks/shared/useMeasuredSize';
import { BAND_SHARE } from '@/rules/stamp/stampBand';
import type { Size } from '@/types/geometry.types';
import { containIn, onItsSide } from '@/utils/size';

// The strip, the toolbar and a footer with labelled pills.
const FULL_CHROME_HEIGHT = 210;

interface CameraLayout {
  /** The controls are beside the picture. */
  isWide: boolean;
  arePillsBelow: boolean;
  /** The picture's box, once its area is measured. */
  frame: Size | null;
  /** How much of the area's foot the cards leave free, for the band. A low window cannot spare any. */
  cardsBottom: number;
  onAreaLayout: (event: LayoutChangeEvent) => void;
}

/** A phone's picture lies along its screen. The window would mislead: in split screen it can be wide on an upright phone. */
function phoneFrame(): Size {
  const { width, height } = Dimensions.get('screen');
  return width > height ? onItsSide(PHONE_FRAME) : PHONE_FRAME;
}

export function useCameraLayout(shape = phoneFrame()): CameraLayout {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const [area, onAreaLayout] = useMeasuredSize();
  const frame = area && containIn(shape, area);
  const spareHeight =
    window.height - insets.top - insets.bottom - (window.width * shape.height) / shape.width;
  return {
    isWide,
    arePillsBelow: !isWide && spareHeight >= FULL_CHROME_HEIGHT,
    frame,
    cardsBottom: frame && !isWide ? (area.height - frame.height) / 2 + frame.height * BAND_SHARE : 0,
    onAreaLayout,
  };
}
