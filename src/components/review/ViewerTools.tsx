import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/shared/Icon';
import { Tappable } from '@/components/shared/Tappable';
import type { Paging } from '@/hooks/review/useZoomPaging';
import { palette } from '@/theme/colors';
import { SLIM_NOTICE_HEIGHT, TOUCH_TARGET } from '@/theme/metrics';

const DISC = 34;
// Clear of a notice's buttons, which overhang it.
const TOP = (SLIM_NOTICE_HEIGHT + TOUCH_TARGET) / 2;

export interface FullScreen {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

type DiscButtonProps = ComponentProps<typeof Tappable> & { label: string; icon: IconName };

/** A thumb's target around a smaller disc, which hides less of the photo. */
function DiscButton({ label, icon, style, ...props }: DiscButtonProps): ReactNode {
  return (
    <Tappable aria-label={label} {...props} style={[styles.target, style]}>
      <View style={styles.disc}>
        <Icon name={icon} size={22} />
      </View>
    </Tappable>
  );
}

interface PageButtonProps {
  paging: Paging;
  to: 'previous' | 'next';
  /** In full screen, where the middle of an edge can hold a turned photo's band. */
  isLow: boolean;
}

function PageButton({ paging, to, isLow }: PageButtonProps): ReactNode {
  const photo = paging[to];
  return (
    <DiscButton
      repeatable
      label={to === 'next' ? 'Next photo' : 'Previous photo'}
      icon={to === 'next' ? 'chevron-right' : 'chevron-left'}
      disabled={!photo}
      style={[isLow ? styles.low : styles.middle, styles[to]]}
      onPress={() => photo && paging.onTurn(photo)}
    />
  );
}

interface ViewerToolsProps {
  paging?: Paging;
  fullScreen: FullScreen;
  isZoomed: boolean;
  onZoom: () => void;
}

/** A button for each of the viewer's gestures, along its edges. The zoom's waits until it is wanted. */
export function ViewerTools({ paging, fullScreen, isZoomed, onZoom }: ViewerToolsProps): ReactNode {
  return (
    <>
      {paging && <PageButton paging={paging} to="previous" isLow={fullScreen.isOn} />}
      {paging && <PageButton paging={paging} to="next" isLow={fullScreen.isOn} />}
      <View style={styles.corner}>
        {(fullScreen.isOn || isZoomed) && (
          <DiscButton
            label={isZoomed ? 'Zoom out' : 'Zoom in'}
            icon={isZoomed ? 'zoom-out' : 'zoom-in'}
            onPress={onZoom}
          />
        )}
        <DiscButton
          label={fullScreen.isOn ? 'Show details' : 'Full screen'}
          icon={fullScreen.isOn ? 'fullscreen-exit' : 'fullscreen'}
          onPress={() => fullScreen.onChange(!fullScreen.isOn)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  middle: { position: 'absolute', top: '50%', marginTop: -TOUCH_TARGET / 2 },
  low: { position: 'absolute', bottom: 4 },
  previous: { left: 0 },
  next: { right: 0 },
  // As high as the room above the arrows, so that in a low viewer its buttons move up and out of their way.
  corner: {
    position: 'absolute',
    top: 0,
    right: 0,
    height: '50%',
    maxHeight: TOP + TOUCH_TARGET * 1.5,
    paddingBottom: TOUCH_TARGET / 2,
    flexDirection: 'row',
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  target: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: DISC,
    height: DISC,
    borderRadius: DISC / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.band,
  },
});
