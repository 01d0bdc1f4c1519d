import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/shared/Icon';
import { Label } from '@/components/shared/Label';
import { Tappable } from '@/components/shared/Tappable';
import { palette } from '@/theme/colors';
import { SLIM_NOTICE_HEIGHT, TOUCH_TARGET } from '@/theme/metrics';

/** Lies on Preview's photo, clear of a notice, so that nothing moves between photos with a pair and without. */
export function ThenAndNowButton({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <Tappable aria-label="Then and now" style={styles.target} onPress={onPress}>
      <View style={styles.pill}>
        <Icon name="compare" size={18} />
        <Label bold size={13} maxFontSizeMultiplier={1.5}>
          Then and now
        </Label>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    top: (SLIM_NOTICE_HEIGHT + TOUCH_TARGET) / 2,
    left: 7,
    height: TOUCH_TARGET,
    justifyContent: 'center',
  },
  pill: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: 17,
    backgroundColor: palette.band,
  },
});
