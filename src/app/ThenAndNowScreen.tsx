import compact from 'lodash/compact';
import { useState, type ReactNode } from 'react';
import type { PairSide } from '@/components/review/compare/PairPane';
import { PairZoomButton } from '@/components/review/compare/PairZoomButton';
import { PhotoPair } from '@/components/review/compare/PhotoPair';
import { PhotoGone } from '@/components/review/PhotoGone';
import { PhotoViewer } from '@/components/review/PhotoViewer';
import { PairingChoice } from '@/components/review/repeat/PairingChoice';
import { Explanation } from '@/components/shared/Explanation';
import { Label } from '@/components/shared/Label';
import { Screen } from '@/components/shared/Screen';
import { Warning } from '@/components/shared/Warning';
import { visitScreen, type VisitScreenProps } from '@/components/visit/VisitGate';
import { useLinkedZoom } from '@/hooks/review/compare/useLinkedZoom';
import { useStampCheck } from '@/hooks/stamp/useStampCheck';
import { liveTake } from '@/rules/review/slots';
import { captureMoment, formatDay } from '@/rules/shared/time';
import { withFailure } from '@/rules/stamp/photoStatus';
import { lastPhotos, pairOf, pairsOf } from '@/rules/visit/repeat';
import type { Photo } from '@/types/photo.types';
import type { VisitRecord } from '@/types/visit.types';

const TITLE = 'Then and now';

interface PairProps {
  record: VisitRecord;
  photo: Photo;
  onBack: () => void;
}

function Pair({ record, photo, onBack }: PairProps): ReactNode {
  const earlier = pairOf(record, photo);
  const zoom = useLinkedZoom();
  const [enlarged, setEnlarged] = useState<string | null>(null);
  const failures = {
    ...useStampCheck((earlier ?? photo).visitId, compact([earlier])),
    ...useStampCheck(photo.visitId, [photo]),
  };
  const sideOf = (name: string, label: string, shown: Photo): PairSide => {
    const [failure] = withFailure([], failures[shown.id]);
    const status = failure && ({ text: failure.text, tone: 'warning' } as const);
    return { name, label, photo: shown, brief: formatDay(captureMoment(shown)), status };
  };
  const then = earlier && sideOf('Then', 'Last visit’s photo', earlier);
  const now = sideOf('Now', 'This visit’s photo', photo);
  const otherRepeats = pairsOf(record)
    .filter((pair) => pair.earlier === earlier && pair.now !== photo)
    .map((pair) => `photo ${pair.now.slot}`);

  const footer = (
    <>
      {otherRepeats.length > 0 && (
        <Warning
          text={`The earlier photo is also paired with ${otherRepeats.join(' and ')}`}
          maxFontSizeMultiplier={1.5}
        />
      )}
      {compact([then, now]).map(
        ({ name, photo: { caption } }) =>
          caption && (
            <Label
              key={name}
              size={14}
              numberOfLines={2}
              maxFontSizeMultiplier={1.5}
            >{`${name}: ${caption}`}</Label>
          ),
      )}
      {record.visit.status === 'draft' && (
        <PairingChoice photo={photo} choices={lastPhotos(record)} onLeave={onBack} />
      )}
    </>
  );
  return (
    <Screen
      showsPhotos
      title={TITLE}
      onBack={enlarged ? () => setEnlarged(null) : onBack}
      headerEnd={then && <PairZoomButton zoom={zoom} />}
      footer={!enlarged && footer}
    >
      {then ? (
        <PhotoPair sides={[then, now]} zoom={zoom} enlarged={enlarged} onEnlarge={setEnlarged} />
      ) : (
        <PhotoViewer
          photo={photo}
          label={now.label}
          fullScreen={{ isOn: enlarged !== null, onChange: (isOn) => setEnlarged(isOn ? now.name : null) }}
          failure={failures[photo.id]}
        />
      )}
    </Screen>
  );
}

function ThenAndNow({ navigation, route, record }: VisitScreenProps<'ThenAndNow'>): ReactNode {
  const photo = liveTake(record.photos, route.params.lineageId);
  if (!photo) return <PhotoGone visitId={record.visit.id} />;
  const canPair = record.visit.status === 'draft' && lastPhotos(record).length > 0;
  return canPair || pairOf(record, photo) ? (
    <Pair record={record} photo={photo} onBack={navigation.goBack} />
  ) : (
    <Screen title={TITLE} onBack={navigation.goBack}>
      <Explanation icon="link-off" title="Not paired" text="This photo repeats none of the last visit’s." />
    </Screen>
  );
}

export const ThenAndNowScreen = visitScreen(ThenAndNow);
