import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PhotoGone } from '@/components/review/PhotoGone';
import { TakeCard } from '@/components/review/TakeCard';
import { Button, ButtonRow } from '@/components/shared/Button';
import { Label } from '@/components/shared/Label';
import { Screen } from '@/components/shared/Screen';
import { ScrollingBody } from '@/components/shared/ScrollingBody';
import { Warning } from '@/components/shared/Warning';
import { visitScreen, type VisitScreenProps } from '@/components/visit/VisitGate';
import { useNotices } from '@/contexts/NoticeContext';
import { usePhotoActions } from '@/hooks/review/usePhotoActions';
import { distanceText } from '@/rules/location/coordinates';
import { compareTakes } from '@/rules/review/photoFlags';

function Compare({ navigation, route, record }: VisitScreenProps<'Compare'>): ReactNode {
  const { visitId, lineageId, previousId } = route.params;
  const { restore } = usePhotoActions();
  const { notify } = useNotices();
  const takes = record.photos.filter((photo) => photo.lineageId === lineageId);
  const [previous, latest] = [takes.find(({ id }) => id === previousId), takes.at(-1)];
  const slot = previous?.slot ?? latest?.slot;
  if (!previous || !latest || !slot) return <PhotoGone visitId={visitId} />;

  const { distanceM, warning } = compareTakes(previous, latest);
  const isUpright = (previous.height ?? 0) > (previous.width ?? 0);
  const facts = [
    ...(distanceM === null || warning ? [] : [`Taken ${distanceText(distanceM)} from the previous photo.`]),
    ...(takes.length > 2 ? ['Earlier takes are in Removed.'] : []),
  ];
  // The new take is already in the visit, so Back and a kill keep it too.
  const keepNew = async (): Promise<void> => {
    if (latest.state === 'live') notify('New photo kept. The previous one is in Removed.');
    else await restore(latest);
    navigation.goBack();
  };

  return (
    <Screen
      title={latest.state === 'live' ? `Photo ${slot} replaced` : `Photo ${slot} kept`}
      onBack={navigation.goBack}
      footer={
        <>
          {warning && <Warning text={warning} />}
          <ButtonRow>
            <Button
              label="Keep previous"
              onPress={async () => (await restore(previous)) && navigation.goBack()}
            />
            <Button
              label="Retake again"
              onPress={() => navigation.replace('Retake', { visitId, lineageId, isRepeat: 'yes' })}
            />
          </ButtonRow>
          <Button label="Keep new" kind="main" onPress={keepNew} />
        </>
      }
    >
      <ScrollingBody>
        <View style={[styles.takes, isUpright && styles.beside]}>
          <View style={isUpright ? styles.half : styles.grow}>
            <TakeCard name="Previous" photo={previous} />
          </View>
          <View style={isUpright ? styles.half : styles.grow}>
            <TakeCard name="New" photo={latest} />
          </View>
        </View>
        {facts.length > 0 && (
          <Label size={13} color="detail">
            {facts.join(' ')}
          </Label>
        )}
      </ScrollingBody>
    </Screen>
  );
}

export const CompareScreen = visitScreen(Compare, { needsDraft: true });

const styles = StyleSheet.create({
  takes: { flexGrow: 1, gap: 8 },
  beside: { flexDirection: 'row' },
  half: { flex: 1 },
  grow: { flexGrow: 1 },
});
