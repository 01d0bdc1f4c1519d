import { useEffect, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/shared/Button';
import { Label } from '@/components/shared/Label';
import { Pill } from '@/components/shared/Pill';
import { Warning } from '@/components/shared/Warning';
import { announce } from '@/contexts/NoticeContext';
import type { MarkEditor } from '@/hooks/review/mark/useMarkEditor';
import { useSentCopies } from '@/hooks/review/mark/useSentCopies';
import { coveredCircleText, marksText, shapeText } from '@/rules/review/mark/markWords';
import { shapesOf } from '@/rules/stamp/marks';
import { alreadySentText } from '@/rules/stamp/sentCopies';
import { palette } from '@/theme/colors';
import { GUTTER, onlyReadStyle } from '@/theme/metrics';
import type { Photo } from '@/types/photo.types';

const HOW_TO = {
  circle: 'Drag across what matters, or tap it',
  hide: 'Drag across what to hide, or tap it',
};

function useAnnounced(text: string | null): void {
  useEffect(() => void (text && announce(text)), [text]);
}

/** Hints and warnings, also for a screen reader. They lie over the photo's foot, so that it never moves for them. */
export function MarkRemarks({ photo, editor }: { photo: Photo; editor: MarkEditor }): ReactNode {
  const { marks, picked, tool, stage, isZoomed } = editor;
  const sent = alreadySentText(useSentCopies(photo), marks);
  const [closedText, setClosedText] = useState<string | null>(null);
  const covered = coveredCircleText(marks);
  const howTo =
    photo.stampedPath === null
      ? 'It can be marked once it is stamped'
      : stage && !isZoomed && shapesOf(marks, tool).length === 0 && HOW_TO[tool];
  const state = [shapeText(marks, picked), `The photo has ${marksText(marks)}`].filter(Boolean).join('. ');
  // On opening, the title is being read.
  const [isTouched, setIsTouched] = useState(false);
  if (!isTouched && (editor.earlier.length > 0 || picked !== null)) setIsTouched(true);
  useAnnounced(isTouched ? state : null);
  useAnnounced(covered);
  useAnnounced(sent);
  return (
    <View aria-live={Platform.OS === 'web' ? 'polite' : undefined} style={styles.foot}>
      <Label style={onlyReadStyle}>{state}</Label>
      {(covered || howTo) && (
        <View style={styles.hint}>
          <Pill tone={covered ? 'warning' : 'white'} maxFontSizeMultiplier={1.4} style={styles.pill}>
            {covered ?? howTo}
          </Pill>
        </View>
      )}
      {sent && sent !== closedText && (
        <View style={styles.sent}>
          <View style={styles.words}>
            <Warning size={13} maxFontSizeMultiplier={1.4} text={sent} />
          </View>
          <IconButton label="Close" icon="close" onPress={() => setClosedText(sent)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  foot: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  hint: { alignItems: 'center', padding: 6, pointerEvents: 'none' },
  pill: { borderWidth: 0 },
  sent: { flexDirection: 'row', alignItems: 'center', backgroundColor: palette.navy },
  words: { flex: 1, paddingLeft: GUTTER, paddingVertical: 6 },
});
