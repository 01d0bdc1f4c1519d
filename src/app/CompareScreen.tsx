import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { PairSide } from '@/components/review/compare/PairPane';
import { PairZoomButton } from '@/components/review/compare/PairZoomButton';
import { PhotoPair } from '@/components/review/compare/PhotoPair';
import { TakeChoice } from '@/components/review/compare/TakeChoice';
import { PhotoGone } from '@/components/review/PhotoGone';
import { Screen } from '@/components/shared/Screen';
import { visitScreen, type VisitScreenProps } from '@/components/visit/VisitGate';
import { useNotices } from '@/contexts/NoticeContext';
import { useServices } from '@/contexts/ServicesContext';
import { useLinkedZoom } from '@/hooks/review/compare/useLinkedZoom';
import { useStampCheck } from '@/hooks/stamp/useStampCheck';
import { areOfOneDay, compareTakes, takeWarnings } from '@/rules/review/compareTakes';
import { takesOf } from '@/rules/review/slots';
import { captureMoment, formatDay, formatMinute, wallClock } from '@/rules/shared/time';
import { progressText } from '@/rules/stamp/photoStatus';
import { briefText } from '@/rules/stamp/stampText';
import { restorePhoto } from '@/services/review/photoCommands';
import type { Photo } from '@/types/photo.types';

const NEW_KEPT = 'New photo kept. The previous one is in Removed.';
const PREVIOUS_KEPT = 'Previous photo kept. The new one is in Removed.';

function Compare({ navigation, route, record }: VisitScreenProps<'Compare'>): ReactNode {
  const { visitId, lineageId, previousId } = route.params;
  const { visits } = useServices();
  const { attempt, notify, notifyAhead } = useNotices();
  const zoom = useLinkedZoom();
  const [enlarged, setEnlarged] = useState<string | null>(null);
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

  const compared = { previous, next, record, failures };
  const sideOf = (name: string, photo: Photo): PairSide => {
    const [warning] = takeWarnings(photo, compared);
    const text = warning?.text ?? progressText(photo, failures[photo.id]);
    const moment = captureMoment(photo);
    const when = areOfOneDay(previous, next)
      ? wallClock(moment).time
      : `${formatDay(moment)} ${formatMinute(moment)}`;
    return {
      name,
      photo,
      label: `${name} take`,
      brief: briefText(photo, when),
      status: text ? { text, tone: warning ? 'warning' : 'detail' } : undefined,
    };
  };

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
      showsPhotos
      title={`Retake of photo ${slot}`}
      onBack={enlarged ? () => setEnlarged(null) : navigation.goBack}
      headerEnd={<PairZoomButton zoom={zoom} />}
      footer={
        !enlarged && (
          <TakeChoice
            differences={compareTakes(compared)}
            onKeepPrevious={() => keep(previous, PREVIOUS_KEPT)}
            onKeepNew={() => keep(next, NEW_KEPT)}
            onRetakeAgain={retakeAgain}
            onMark={
              isNewLive && next.needsHiding
                ? () => navigation.navigate('Mark', { visitId, lineageId })
                : undefined
            }
          />
        )
      }
    >
      <PhotoPair
        sides={[sideOf('Previous', previous), sideOf('New', next)]}
        zoom={zoom}
        enlarged={enlarged}
        onEnlarge={setEnlarged}
      />
    </Screen>
  );
}

export const CompareScreen = visitScreen(Compare, { needsDraft: true });
