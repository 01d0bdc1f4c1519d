import { useEffect, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Label } from '@/components/shared/Label';
import { Warning } from '@/components/shared/Warning';
import { announce } from '@/contexts/NoticeContext';
import { useSentCopies } from '@/hooks/review/mark/useSentCopies';
import type { Editing } from '@/rules/review/mark/markEdits';
import { marksText, shapeText } from '@/rules/review/mark/markWords';
import { alreadySentText } from '@/rules/stamp/sentCopies';
import { GUTTER, onlyReadStyle } from '@/theme/metrics';
import type { Photo } from '@/types/photo.types';

function useAnnounced(text: string | null): void {
  useEffect(() => void (text && announce(text)), [text]);
}

/** Says when a box comes too late for a copy that is already out, and tells a screen reader of each change. */
export function MarkRemarks({
  photo,
  editing: { marks, picked },
}: {
  photo: Photo;
  editing: Editing;
}): ReactNode {
  const sent = alreadySentText(useSentCopies(photo), marks);
  const state = [shapeText(marks, picked), `The photo has ${marksText(marks)}`].filter(Boolean).join('. ');
  // On opening, the title is being read.
  useAnnounced(marks === photo.marks && picked === null ? null : state);
  useAnnounced(sent);
  return (
    <View aria-live={Platform.OS === 'web' ? 'polite' : undefined}>
      <Label style={onlyReadStyle}>{state}</Label>
      {sent && (
        <View style={styles.sent}>
          <Warning size={13} maxFontSizeMultiplier={1.5} text={sent} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sent: { paddingHorizontal: GUTTER, paddingVertical: 6 },
});
