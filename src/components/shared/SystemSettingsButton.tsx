import type { ReactNode } from 'react';
import { useNotices } from '@/contexts/NoticeContext';
import { openSystemSettings } from '@/services/shared/system';
import { Button } from './Button';

export function SystemSettingsButton(): ReactNode {
  const { attempt } = useNotices();
  return (
    <Button label="Open system settings" onPress={() => attempt('open the settings', openSystemSettings)} />
  );
}
