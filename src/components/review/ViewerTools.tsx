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

type ToolProps = ComponentProps<typeof Tappable> & { label: string; icon: IconName };

/** A thumb's target around a smaller disc, which hides less of the photo. */
function Tool({ label, icon, ...props }: ToolProps): ReactNode {
  return (
    <Tappable aria-label={label} {...props} style={styles.target}>
      <View style={styles.disc}>
        <Icon name={icon} size={22} />
      </View>
    </Tappable>
  );
}

function Turn({ paging, to }: { paging: Paging; to: 'previous' | 'next' }): ReactNode {
  const photo = paging[to];
  return (
    <Tool
      repeatable
      label={to === 'next' ? 'Next photo' : 'Previous photo'}
      icon={to === 'next' ? 'chevron-right' : 'chevron-left'}
      disabled={!photo}
      onPress={() => photo && paging.onTurn(photo)}
    />
  );
}

interface ViewerToolsProps {
  paging?: Paging;
  fullScreen?: FullScreen;
  isZoomed: boolean;
  onZoom: () => void;
}

/** A button for each of the viewer's gestures, along its edges and away from the stamp. */
export function ViewerTools({ paging, fullScreen, isZoomed, onZoom }: ViewerToolsProps): ReactNode {
  return (
    <>
      <View style={[styles.edge, styles.left]}>
        <View style={styles.above}>
          {fullScreen && (
            <Tool
              label={fullScreen.isOn ? 'Show details' : 'Full screen'}
              icon={fullScreen.isOn ? 'fullscreen-exit' : 'fullscreen'}
              onPress={() => fullScreen.onChange(!fullScreen.isOn)}
            />
          )}
        </View>
        {paging && <Turn paging={paging} to="previous" />}
      </View>
      <View style={[styles.edge, styles.right]}>
        <View style={styles.above}>
          <Tool
            label={isZoomed ? 'Zoom out' : 'Zoom in'}
            icon={isZoomed ? 'zoom-out' : 'zoom-in'}
            onPress={onZoom}
          />
        </View>
        {paging && <Turn paging={paging} to="next" />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  edge: { position: 'absolute', top: 0, bottom: 0, pointerEvents: 'box-none' },
  left: { left: 0 },
  right: { right: 0 },
  // Ends where an arrow is centred on the photo, unless the viewer is too low for that.
  above: {
    height: '50%',
    minHeight: TOP + TOUCH_TARGET * 1.5,
    marginBottom: -TOUCH_TARGET / 2,
    paddingTop: TOP,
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
