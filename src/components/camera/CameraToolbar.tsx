import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/shared/Button';
import { Label } from '@/components/shared/Label';
import { palette } from '@/theme/colors';
import type { Visit } from '@/types/visit.types';

export interface CameraSwitches {
  isFront: boolean;
  isTorchOn: boolean;
  isGhostOn: boolean;
}

interface CameraToolbarProps {
  visit: Visit;
  retakenSlot?: number | null;
  switches: CameraSwitches;
  isBusy: boolean;
  onSwitch: (changes: Partial<CameraSwitches>) => void;
  onClose: () => void;
}

export function CameraToolbar({
  visit,
  retakenSlot,
  switches,
  isBusy,
  onSwitch,
  onClose,
}: CameraToolbarProps): ReactNode {
  const { isFront, isTorchOn, isGhostOn } = switches;
  const tool = { color: 'navy', disabled: isBusy } as const;
  return (
    <>
      <Label size={12} color="detail" numberOfLines={1} maxFontSizeMultiplier={1.5} style={styles.strip}>
        {`${visit.activity} · ${visit.branchCode}`}
      </Label>
      <View style={styles.toolbar}>
        <IconButton
          {...tool}
          label={retakenSlot ? 'Cancel retake' : 'Back'}
          icon={retakenSlot ? 'close' : 'arrow-back'}
          onPress={onClose}
        />
        <Label bold size={17} color="navy" role="heading" maxFontSizeMultiplier={1.5} style={styles.title}>
          {retakenSlot ? `Retaking photo ${retakenSlot}` : 'Camera'}
        </Label>
        {retakenSlot && (
          <IconButton
            {...tool}
            repeatable
            label={isGhostOn ? 'Hide ghost' : 'Show ghost'}
            icon={isGhostOn ? 'layers' : 'layers-clear'}
            onPress={() => onSwitch({ isGhostOn: !isGhostOn })}
          />
        )}
        <IconButton
          {...tool}
          repeatable
          disabled={isBusy || isFront}
          label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
          icon={isTorchOn ? 'flashlight-on' : 'flashlight-off'}
          onPress={() => onSwitch({ isTorchOn: !isTorchOn })}
        />
        <IconButton
          {...tool}
          label={isFront ? 'Switch to rear camera' : 'Switch to front camera'}
          icon="cameraswitch"
          onPress={() => onSwitch({ isFront: !isFront, isTorchOn: false })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: 12, paddingVertical: 3 },
  toolbar: { flexDirection: 'row', alignItems: 'center', backgroundColor: palette.paper },
  title: { flex: 1 },
});
