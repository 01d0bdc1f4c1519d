import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/shared/Icon';
import { Label } from '@/components/shared/Label';
import { Tappable } from '@/components/shared/Tappable';
import { Warning } from '@/components/shared/Warning';
import { useServices } from '@/contexts/ServicesContext';
import { useObservable } from '@/hooks/shared/useObservable';
import { copyStatuses } from '@/rules/report/savedCopies';
import { withNotes } from '@/services/report/publicCopier';
import { publicStorage } from '@/services/report/publicStorage';
import { TOUCH_TARGET } from '@/theme/metrics';
import type { VisitRecord } from '@/types/visit.types';

const ONLY_PRIVATE =
  'Not everything was copied. The report and photos stay in the app, and you can still share them.';

interface SavedCopiesProps {
  record: VisitRecord;
  onChangeFolder: () => void;
}

/** What was saved outside the app and where. No notice repeats it. */
export function SavedCopies({ record: stored, onChangeFolder }: SavedCopiesProps): ReactNode {
  const record = withNotes(stored, useObservable(useServices().copies.unstoredNotes));
  const { route, isAutomatic, remembersFolder } = publicStorage;
  const statuses = copyStatuses(record, route);
  const wasRefused = isAutomatic && !record.visit.copiesDue && statuses.some(({ isSaved }) => !isSaved);
  return (
    <>
      <View style={styles.row}>
        <View style={styles.fill} role="status">
          {statuses.map(({ isSaved, text }) => (
            <View key={text} style={styles.row}>
              <Icon name={isSaved ? 'check' : 'remove'} color={isSaved ? 'good' : 'muted'} size={16} />
              <Label size={13} style={styles.fill}>
                {text}
              </Label>
            </View>
          ))}
        </View>
        {remembersFolder && (
          <Tappable onPress={onChangeFolder} style={styles.change}>
            <Label bold size={14} color="detail">
              Change folder
            </Label>
          </Tappable>
        )}
      </View>
      {wasRefused && <Warning size={13} text={ONLY_PRIVATE} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  fill: { flex: 1 },
  change: { minHeight: TOUCH_TARGET, maxWidth: '40%', justifyContent: 'center' },
});
