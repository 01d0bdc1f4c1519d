import { useState, type ReactNode } from 'react';
import type { PairSide } from '@/components/review/compare/PairPane';
import { PairZoomButton } from '@/components/review/compare/PairZoomButton';
import { PhotoPair } from '@/components/review/compare/PhotoPair';
import { PhotoGone } from '@/components/review/PhotoGone';
import { PairingChoice } from '@/components/review/repeat/PairingChoice';
import { Explanation } from '@/components/shared/Explanation';
import { Label } from '@/components/shared/Label';
import { Screen } from '@/components/shared/Screen';
import { visitScreen, type VisitScreenProps } from '@/components/visit/VisitGate';
import { useLinkedZoom } from '@/hooks/review/compare/useLinkedZoom';
import { useStampCheck } from '@/hooks/stamp/useStampCheck';
import { liveTake } from '@/rules/review/slots';
import { captureMoment, formatDay } from '@/rules/shared/time';
import { withFailure } from '@/rules/stamp/photoStatus';
import { lastPhotos, pairOf } from '@/rules/visit/repeat';
import type { Photo } from '@/types/photo.types';
import type { VisitRecord } from '@/types/visit.types';

const TITLE = 'Then and now';

interface PairProps {
  record: VisitRecord;
  earlier: Photo;
  photo: Photo;
  onBack: () => void;
}

function Pair({ record, earlier, photo, onBack }: PairProps): ReactNode {
  const zoom = useLinkedZoom();
  const [enlarged, setEnlarged] = useState<string | null>(null);
  const failures = { ...useStampCheck(earlier.visitId, [earlier]), ...useStampCheck(photo.visitId, [photo]) };
  const sideOf = (name: string, label: string, shown: Photo): PairSide => {
    const [failure] = withFailure([], failures[shown.id]);
    const status = failure && ({ text: failure.text, tone: 'warning' } as const);
    return { name, label, photo: shown, brief: formatDay(captureMoment(shown)), status };
  };
  const sides: [PairSide, PairSide] = [
    sideOf('Then', 'Last visit’s photo', earlier),
    sideOf('Now', 'This visit’s photo', photo),
  ];

  const footer = (
    <>
      {sides.map(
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
        <PairingChoice photo={photo} choices={lastPhotos(record)} onRemoved={onBack} />
      )}
    </>
  );
  return (
    <Screen
      showsPhotos
      title={TITLE}
      onBack={enlarged ? () => setEnlarged(null) : onBack}
      headerEnd={<PairZoomButton zoom={zoom} />}
      footer={!enlarged && footer}
    >
      <PhotoPair sides={sides} zoom={zoom} enlarged={enlarged} onEnlarge={setEnlarged} />
    </Screen>
  );
}

function ThenAndNow({ navigation, route, record }: VisitScreenProps<'ThenAndNow'>): ReactNode {
  const photo = liveTake(record.photos, route.params.lineageId);
  if (!photo) return <PhotoGone visitId={record.visit.id} />;
  const earlier = pairOf(record, photo);
  return earlier ? (
    <Pair record={record} earlier={earlier} photo={photo} onBack={navigation.goBack} />
  ) : (
    <Screen title={TITLE} onBack={navigation.goBack}>
      <Explanation icon="link-off" title="Not paired" text="This photo repeats none of the last visit’s." />
    </Screen>
  );
}

export const ThenAndNowScreen = visitScreen(ThenAndNow);
