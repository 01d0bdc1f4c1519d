import isEqual from 'lodash/isEqual';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConfirmDialog } from '@/components/modals/ConfirmDialog';
import { Button, ButtonRow, IconButton } from '@/components/shared/Button';
import { Screen } from '@/components/shared/Screen';
import { StoredImage } from '@/components/shared/StoredImage';
import { Warning } from '@/components/shared/Warning';
import { useNotices } from '@/contexts/NoticeContext';
import { useServices } from '@/contexts/ServicesContext';
import { useMarkEditor } from '@/hooks/review/mark/useMarkEditor';
import { useLeaveGuard } from '@/hooks/shared/useLeaveGuard';
import { useMeasuredSize } from '@/hooks/shared/useMeasuredSize';
import { cleanImageOf, smallImageOf } from '@/rules/shared/paths';
import { saveMarks } from '@/services/review/saveMarks';
import { palette } from '@/theme/colors';
import { GUTTER } from '@/theme/metrics';
import type { Photo } from '@/types/photo.types';
import { MarkCanvas } from './MarkCanvas';
import { MarkRemarks } from './MarkRemarks';
import { AdjustTools, MarkTools } from './MarkTools';

function MissingOriginal(): ReactNode {
  return (
    <View style={styles.failure}>
      <Warning text="The original file is missing or damaged, so marks cannot be drawn on it. Retake the photo." />
    </View>
  );
}

export function MarkWorkspace({ photo }: { photo: Photo }): ReactNode {
  const navigation = useNavigation();
  const services = useServices();
  const { attempt } = useNotices();
  const [area, onLayout] = useMeasuredSize();
  const [failedPath, setFailedPath] = useState<string>();
  // Marks that cannot be drawn would put a good stamp out of date for ever.
  const isDamaged = failedPath === cleanImageOf(photo);
  const editor = useMarkEditor(photo, isDamaged ? null : area);
  const { marks, stage, isZoomed } = editor;
  const [isAdjusting, setIsAdjusting] = useState(false);
  const hasChanges = !isEqual(marks, photo.marks);
  const { answer, leave } = useLeaveGuard(hasChanges);

  const finish = async (): Promise<void> => {
    if (!hasChanges || (await attempt('save the marks', () => saveMarks(services, photo, marks)))) leave();
  };

  return (
    <Screen
      showsPhotos
      floatsNotices
      title={`Mark photo ${photo.slot}`}
      onBack={navigation.goBack}
      headerEnd={
        <View style={styles.headerEnd}>
          <IconButton
            label={isZoomed ? 'Zoom out' : 'Zoom in'}
            icon={isZoomed ? 'zoom-out' : 'zoom-in'}
            onPress={editor.toggleZoom}
          />
          <IconButton
            label="Adjust with buttons"
            icon={isAdjusting ? 'expand-more' : 'open-with'}
            aria-expanded={isAdjusting}
            onPress={() => setIsAdjusting(!isAdjusting)}
          />
        </View>
      }
      details={
        <>
          {isAdjusting && <AdjustTools editor={editor} />}
          <MarkTools editor={editor} />
        </>
      }
      footer={
        <View style={styles.foot}>
          <ButtonRow>
            <Button label="Cancel" onPress={navigation.goBack} />
            <Button label="Done" kind="main" icon="check" onPress={finish} />
          </ButtonRow>
        </View>
      }
    >
      <View testID="mark-area" style={styles.area} onLayout={onLayout}>
        {stage ? (
          <MarkCanvas
            photo={photo}
            editor={editor}
            stage={stage}
            onFailure={() => setFailedPath(cleanImageOf(photo))}
          />
        ) : isDamaged ? (
          <MissingOriginal />
        ) : (
          <StoredImage path={smallImageOf(photo)} />
        )}
        <MarkRemarks photo={photo} editor={editor} />
      </View>
      {answer && (
        <ConfirmDialog
          isDestructive
          title="Discard your changes?"
          text="The photo stays as it was before you tapped Mark."
          confirmLabel="Discard"
          onAnswer={answer}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerEnd: { flexDirection: 'row' },
  // Not black, so that a box shows where it ends at the photo's edge.
  area: { flex: 1, overflow: 'hidden', backgroundColor: palette.card },
  failure: { flex: 1, justifyContent: 'center', padding: 2 * GUTTER, backgroundColor: palette.black },
  foot: { paddingTop: 4 },
});
