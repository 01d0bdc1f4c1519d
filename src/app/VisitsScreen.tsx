import { useCallback, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/shared/Button';
import { Explanation } from '@/components/shared/Explanation';
import { Field } from '@/components/shared/Field';
import { LowSpaceWarning } from '@/components/shared/LowSpaceWarning';
import { Screen } from '@/components/shared/Screen';
import { DeleteVisitDialog } from '@/components/visit/DeleteVisitDialog';
import { VisitCard } from '@/components/visit/VisitCard';
import { useVisitList } from '@/hooks/visit/useVisitList';
import { newId } from '@/services/shared/ids';
import { GUTTER } from '@/theme/metrics';
import type { ScreenProps } from '@/types/navigation.types';
import type { VisitSummary } from '@/types/visit.types';

const MAX_QUERY_LENGTH = 300;

export function VisitsScreen({ navigation }: ScreenProps<'Visits'>): ReactNode {
  const [query, setQuery] = useState('');
  const { summaries, answered, failure, loadMore } = useVisitList(query);
  const isFiltered = answered !== '';
  const hasNoVisits = summaries?.length === 0 && !isFiltered;
  const [visitToDelete, setVisitToDelete] = useState<VisitSummary | null>(null);

  const open = useCallback(
    ({ id, status }: VisitSummary) =>
      navigation.navigate(status === 'draft' ? 'VisitForm' : 'Report', { visitId: id }),
    [navigation],
  );
  const startVisit = (): void => {
    // The new visit must not be hidden from the list that it returns to.
    setQuery('');
    navigation.navigate('VisitForm', { visitId: newId(), isNew: 'yes' });
  };

  return (
    <Screen
      title="Visits"
      headerEnd={
        <IconButton label="Settings" icon="settings" onPress={() => navigation.navigate('Settings')} />
      }
      footer={<Button label="New Visit" kind="main" icon="add" onPress={startVisit} />}
    >
      <LowSpaceWarning />
      {(query !== '' || (summaries && !hasNoVisits)) && (
        <View style={styles.search}>
          <View style={styles.input}>
            <Field
              isCompact
              label="Search"
              returnKeyType="search"
              autoCorrect={false}
              limit={MAX_QUERY_LENGTH}
              maxLength={MAX_QUERY_LENGTH}
              value={query}
              onChangeText={setQuery}
            />
          </View>
          {query !== '' && <IconButton label="Clear" icon="close" onPress={() => setQuery('')} />}
        </View>
      )}
      {summaries?.length === 0 && isFiltered && (
        <Explanation
          icon="search-off"
          title="No visit matches"
          text="Search looks at the borrower or site, account, activity and address."
        />
      )}
      {failure && <Explanation icon="error-outline" title={failure} />}
      {hasNoVisits && (
        <Explanation
          icon="add-location-alt"
          title="No visits yet"
          text="Start one to take photos stamped with place and time."
        />
      )}
      {summaries?.[0] && (
        <FlatList
          // Each search gets a list of its own, which starts at the top.
          key={answered}
          keyboardShouldPersistTaps="handled"
          data={summaries}
          renderItem={({ item }) => <VisitCard visit={item} onOpen={open} onDelete={setVisitToDelete} />}
          onEndReached={loadMore}
          onEndReachedThreshold={1}
          contentContainerStyle={styles.list}
        />
      )}
      {visitToDelete && <DeleteVisitDialog visit={visitToDelete} onClose={() => setVisitToDelete(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { flexDirection: 'row', paddingHorizontal: GUTTER, paddingTop: 4 },
  input: { flex: 1 },
  list: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 8 },
});
