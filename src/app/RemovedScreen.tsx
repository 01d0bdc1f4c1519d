import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { RemovedCard } from '@/components/review/RemovedCard';
import { Explanation } from '@/components/shared/Explanation';
import { Label } from '@/components/shared/Label';
import { Screen } from '@/components/shared/Screen';
import { visitScreen, type VisitScreenProps } from '@/components/visit/VisitGate';
import { useStampCheck } from '@/hooks/stamp/useStampCheck';
import { removedPhotos } from '@/rules/review/slots';
import { GUTTER } from '@/theme/metrics';

const PROMISE = 'Deleted and replaced photos stay on this phone and out of the report.';

function Removed({ navigation, record }: VisitScreenProps<'Removed'>): ReactNode {
  const visitId = record.visit.id;
  const photos = removedPhotos(record.photos);
  const failures = useStampCheck(visitId, photos);
  return (
    <Screen title={`Removed (${photos.length})`} onBack={navigation.goBack}>
      {photos.length === 0 ? (
        <Explanation icon="restore-from-trash" title="Nothing removed" text={PROMISE} />
      ) : (
        <FlatList
          data={photos}
          ListHeaderComponent={<Label color="muted">{PROMISE}</Label>}
          renderItem={({ item }) => (
            <RemovedCard
              photo={item}
              record={record}
              failure={failures[item.id]}
              onOpen={() => navigation.navigate('RemovedPhoto', { visitId, photoId: item.id })}
            />
          )}
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  );
}

export const RemovedScreen = visitScreen(Removed);

const styles = StyleSheet.create({
  list: { gap: GUTTER, padding: GUTTER },
});
