import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TakeComparison } from '@/components/review/compare/TakeComparison';
import { TakeDifferences } from '@/components/review/compare/TakeDifferences';
import type { TakeName } from '@/components/review/compare/TakePane';
import { PhotoGone } from '@/components/review/PhotoGone';
import { Button, ButtonRow, IconButton } from '@/components/shared/Button';
import { Screen } from '@/components/shared/Screen';
import { visitScreen, type VisitScreenProps } from '@/components/visit/VisitGate';
import { useNotices } from '@/contexts/NoticeContext';
import { useServices } from '@/contexts/ServicesContext';
import { useLinkedZoom } from '@/hooks/review/compare/useLinkedZoom';
import { useStampCheck } from '@/hooks/stamp/useStampCheck';
import { compareTakes, nearbyText } from '@/rules/review/compareTakes';
import { livePhotos, takesOf } from '@/rules/review/slots';
import { isLost, progressText } from '@/rules/stamp/photoStatus';
import { restorePhoto } from '@/services/review/photoCommands';
import type { Photo } from '@/types/photo.types';

const NEW_KEPT = 'New photo kept. The previous one is in Removed.';
const PREVIOUS_KEPT = 'Previous photo kept. The new one is in Removed.';

function Compare({ navigation, route, record }: VisitScreenProps<'Compare'>): ReactNode {
  const { visitId, lineageId, previousId } = route.params;
  const { visits } = useServices();
  const { attempt, notify, notifyAhead } = useNotices();
  const zoom = useLinkedZoom();
  const [enlarged, setEnlarged] = useState<TakeName | null>(null);
  const takes = takesOf(record.photos, lineageId);
  const [previous, next] = [takes.find(({ id }) => id === previousId), takes.at(-1)];
  const failures = useStampCheck(visitId, previous && next ? [previous, next] : []);
  // The new take is already in the visit, so Back of any kind keeps it, and so does a kill.
  const isRejected = useRef(false);
  const isNewLive = next?.state === 'live';
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => isNewLive && !isRejected.current && notifyAhead(NEW_KEPT)),
    [navigation, isNewLive, notifyAhead],
  );
  const slot = previous?.slot ?? next?.slot;
  if (!previous || !next || !slot) return <PhotoGone visitId={visitId} />;

  const differences = compareTakes({
    previous,
    next,
    others: livePhotos(record.photos).filter((photo) => photo.lineageId !== lineageId),
    lostIds: [previous.id, next.id].filter((id) => isLost(failures[id])),
  });
  const isAlike = differences.length === 0 && !progressText(next, failures[next.id]);
  const note = [isAlike && 'No clear difference found.', differences.length < 2 && nearbyText(previous, next)]
    .filter(Boolean)
    .join(' ');

  const keep = (take: Photo, message: string): void => {
    isRejected.current = take !== next;
    if (isRejected.current || !isNewLive) {
      attempt('keep the photo', () => restorePhoto(visits, take).then(() => notify(message)));
    }
    navigation.goBack();
  };
  const retakeAgain = async (): Promise<void> => {
    const isRestored = await attempt('bring the previous photo back', () => restorePhoto(visits, previous));
    if (isRestored && navigation.isFocused())
      navigation.replace('Retake', { visitId, lineageId, isRepeat: 'yes' });
  };

  return (
    <Screen
      title={`Retake of photo ${slot}`}
      onBack={enlarged ? () => setEnlarged(null) : navigation.goBack}
      headerEnd={
        <IconButton
          label={zoom.isZoomed ? 'Zoom out' : 'Zoom in'}
          icon={zoom.isZoomed ? 'zoom-out' : 'zoom-in'}
          onPress={zoom.toggle}
        />
      }
      footer={
        !enlarged && (
          <>
            <ButtonRow>
              <Button label="Keep previous" onPress={() => keep(previous, PREVIOUS_KEPT)} />
              <Button label="Keep new" kind="main" onPress={() => keep(next, NEW_KEPT)} />
            </ButtonRow>
            {/* Only words lie where the shutter was, under a finger that may press again. */}
            <View style={styles.bottom}>
              <TakeDifferences differences={differences} note={note} />
              <Button
                aria-label="Retake again"
                label={'Retake\nagain'}
                style={styles.again}
                onPress={retakeAgain}
              />
            </View>
          </>
        )
      }
    >
      <TakeComparison
        takes={{ Previous: previous, New: next }}
        failures={failures}
        zoom={zoom}
        enlarged={enlarged}
        onEnlarge={setEnlarged}
      />
    </Screen>
  );
}

export const CompareScreen = visitScreen(Compare, { needsDraft: true });

const styles = StyleSheet.create({
  bottom: { minHeight: 84, flexDirection: 'row', gap: 8 },
  again: { flexGrow: 0, minWidth: 0, paddingHorizontal: 16 },
});
