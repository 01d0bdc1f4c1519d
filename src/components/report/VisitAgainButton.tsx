import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '@/components/shared/Button';
import { useNotices } from '@/contexts/NoticeContext';
import { useServices } from '@/contexts/ServicesContext';
import { newId } from '@/services/shared/ids';
import { findOpenRepeat } from '@/services/storage/repeatQueries';
import type { Navigation } from '@/types/navigation.types';

/** Goes on with the draft that repeats this visit, or starts one. */
export function VisitAgainButton({ visitId, disabled }: { visitId: string; disabled: boolean }): ReactNode {
  const navigation = useNavigation<Navigation>();
  const { database } = useServices();
  const { attempt } = useNotices();
  const open = async (): Promise<void> => {
    const openId = await findOpenRepeat(database, visitId);
    if (!navigation.isFocused()) return;
    navigation.navigate(
      'VisitForm',
      openId ? { visitId: openId } : { visitId: newId(), isNew: 'yes', repeats: visitId },
    );
  };
  return <Button label="Visit again" disabled={disabled} onPress={() => attempt('start the visit', open)} />;
}
