import { useCallback, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { ConfirmDialog } from '@/components/modals/ConfirmDialog';
import { Button, IconButton } from '@/components/shared/Button';
import { Explanation } from '@/components/shared/Explanation';
import { Screen } from '@/components/shared/Screen';
import { titleOf, VisitCard } from '@/components/visit/VisitCard';
import { useNotices } from '@/contexts/NoticeContext';
import { useServices } from '@/contexts/ServicesContext';
import { useVisitList } from '@/hooks/visit/useVisitList';
import { newId } from '@/services/shared/ids';
import { eraseVisit } from '@/services/storage/erase';
import { GUTTER } from '@/theme/metrics';
import type { ScreenProps } from '@/types/navigation.types';
import type { VisitSummary } from '@/types/visit.types';

export function VisitsScreen({ navigation }: ScreenProps<'Visits'>): ReactNode {
  const services = useServices();
  const { attempt, notify } = useNotices();
  const { summaries, failure, loadMore } = useVisitList();
  const [visitToDelete, setVisitToDelete] = useState<VisitSummary | null>(null);

  const open = useCallback(
    ({ id, status }: VisitSummary) =>
      navigation.navigate(status === 'draft' ? 'VisitForm' : 'Report', { visitId: id }),
    [navigation],
  );
  const answerDelete = async (isConfirmed: boolean): Promise<void> => {
    setVisitToDelete(null);
    if (!isConfirmed || !visitToDelete) return;
    if (await attempt('delete the visit', () => eraseVisit(services, visitToDelete.id)))
      notify('Visit deleted');
  };

  return (
    <Screen
      title="Visits"
      headerEnd={
        <IconButton label="Settings" icon="settings" onPress={() => navigation.navigate('Settings')} />
      }
      footer={
        <Button
          label="New Visit"
          kind="main"
          icon="add"
          onPress={() => navigation.navigate('VisitForm', { visitId: newId(), isNew: 'yes' })}
        />
      }
    >
      {failure && <Explanation icon="error-outline" title={failure} />}
      {summaries?.length === 0 && (
        <Explanation
          icon="add-location-alt"
          title="No visits yet"
          text="Start one to take photos stamped with place and time."
        />
      )}
      {summaries?.[0] && (
        <FlatList
          data={summaries}
          renderItem={({ item }) => <VisitCard visit={item} onOpen={open} onDelete={setVisitToDelete} />}
          onEndReached={loadMore}
          onEndReachedThreshold={1}
          contentContainerStyle={styles.list}
        />
      )}
      {visitToDelete && (
        <ConfirmDialog
          isDestructive
          title="Delete this visit?"
          text={`“${titleOf(visitToDelete)}” will be erased from the app, with its photos and reports. Files already copied to the gallery or downloads are kept.`}
          confirmLabel="Delete"
          onAnswer={answerDelete}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: GUTTER, padding: GUTTER },
});
