import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/shared/Button';
import { Label } from '@/components/shared/Label';
import type { Camera } from '@/hooks/camera/useCamera';
import { palette } from '@/theme/colors';
import type { Visit } from '@/types/visit.types';
import { FlashButton } from './FlashButton';

interface CameraToolbarProps {
  visit: Visit;
  retakenSlot?: number | null;
  camera: Camera;
  /** Absent when there is no ghost. */
  isGhostOn?: boolean;
  isBusy: boolean;
  /** In a panel beside the picture, the tools go under the title. */
  isNarrow: boolean;
  onGhost: (isOn: boolean) => void;
  onClose: () => void;
}

export function CameraToolbar({
  visit,
  retakenSlot,
  camera,
  isGhostOn,
  isBusy,
  isNarrow,
  onGhost,
  onClose,
}: CameraToolbarProps): ReactNode {
  const tool = { color: 'navy', disabled: isBusy } as const;
  return (
    <>
      <Label size={12} color="detail" numberOfLines={1} maxFontSizeMultiplier={1.5} style={styles.strip}>
        {`${visit.activity} · ${visit.branchCode}`}
      </Label>
      <View style={[styles.toolbar, isNarrow && styles.wrapped]}>
        <IconButton
          {...tool}
          label={retakenSlot ? 'Cancel retake' : 'Back'}
          icon={retakenSlot ? 'close' : 'arrow-back'}
          onPress={onClose}
        />
        <Label
          bold
          size={isNarrow ? 15 : 16}
          color="navy"
          role="heading"
          maxFontSizeMultiplier={1.5}
          style={styles.title}
        >
          {retakenSlot ? `Retaking photo ${retakenSlot}` : 'Camera'}
        </Label>
        <View style={[styles.tools, isNarrow && styles.ownRow]}>
          {isGhostOn !== undefined && (
            <IconButton
              {...tool}
              repeatable
              label={isGhostOn ? 'Hide ghost' : 'Show ghost'}
              icon={isGhostOn ? 'layers' : 'layers-clear'}
              onPress={() => onGhost(!isGhostOn)}
            />
          )}
          <FlashButton
            flash={camera.settings.flash}
            choices={camera.feed?.flashes}
            disabled={isBusy}
            onChange={(flash) => camera.adjust({ flash })}
          />
          <IconButton
            {...tool}
            label={camera.settings.isFront ? 'Switch to rear camera' : 'Switch to front camera'}
            icon="cameraswitch"
            onPress={camera.switchLens}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: 12, paddingVertical: 3, backgroundColor: palette.navy },
  toolbar: { flexDirection: 'row', alignItems: 'center', backgroundColor: palette.paper },
  wrapped: { flexWrap: 'wrap' },
  tools: { flexDirection: 'row' },
  ownRow: { width: '100%', justifyContent: 'space-evenly' },
  title: { flex: 1 },
});
