import type { ReactNode } from 'react';
import { ConfirmDialog } from '@/components/modals/ConfirmDialog';
import { Button } from '@/components/shared/Button';
import { Warning } from '@/components/shared/Warning';
import { LOW_SPACE_WARNING_BYTES } from '@/constants/limits';
import { useStorageSpace } from '@/hooks/settings/useStorageSpace';
import { countText, sizeText } from '@/rules/shared/quantities';
import type { Space } from '@/services/storage/files.types';
import { Section, StatusRow } from './SettingRows';

const EVICTABLE =
  'This browser refused persistent storage, so it may erase your visits when space runs low. Add the app to the home screen or install it, and save or share each report.';

const freeText = ({ freeBytes }: Space): string =>
  freeBytes === 'low' ? `Under ${LOW_SPACE_WARNING_BYTES / 1e6} MB` : sizeText(freeBytes);

export function StorageSection(): ReactNode {
  const { space, isEvictable, progress, offered, offer, answer } = useStorageSpace();
  return (
    <Section title="Space">
      <StatusRow testID="space-used" name="Used" status={space ? sizeText(space.usedBytes) : 'Measuring…'} />
      <StatusRow testID="space-free" name="Free" status={space ? freeText(space) : 'Measuring…'} />
      {isEvictable && <Warning text={EVICTABLE} />}
      <Button
        label={progress ?? 'Erase removed photos'}
        kind="danger"
        disabled={progress !== null}
        onPress={offer}
      />
      {offered && (
        <ConfirmDialog
          isDestructive
          title="Erase removed photos?"
          text={`${countText(offered.photos.length, 'removed photo')} of finalized visits, ${sizeText(offered.bytes)}, will be erased for good. Reports, their photos and originals, and everything in drafts are kept.`}
          confirmLabel="Erase"
          onAnswer={answer}
        />
      )}
    </Section>
  );
}
