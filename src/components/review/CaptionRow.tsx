import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/shared/Button';
import { Chips } from '@/components/shared/Chips';
import { Field } from '@/components/shared/Field';
import { MAX_CAPTION_LENGTH } from '@/constants/limits';
import { useCaption } from '@/hooks/review/useCaption';
import { useRecentCaptions } from '@/hooks/review/useRecentCaptions';
import { captionsToOffer, nextUncaptioned } from '@/rules/review/captions';
import { textWidth, TOUCH_TARGET } from '@/theme/metrics';
import type { Photo } from '@/types/photo.types';

interface CaptionRowProps {
  photo: Photo;
  /** The visit's live photos. */
  photos: Photo[];
  /** That of the last visit's photo which this one repeats. It is only offered, since it may no longer be true. */
  earlierCaption?: string | null;
  isKeyboardUp: boolean;
  onShow: (photo?: Photo) => void;
}

/** A photo's caption. While it is empty, recent ones share its row; a tap on one goes on to the next empty. */
export function CaptionRow({
  photo,
  photos,
  earlierCaption,
  isKeyboardUp,
  onShow,
}: CaptionRowProps): ReactNode {
  const caption = useCaption(photo);
  const offered = captionsToOffer(useRecentCaptions(photo.visitId), photos, earlierCaption);
  const next = photos[photos.indexOf(photo) + 1];

  // Each photo gets a new input, so that a word still being composed stays with its own. The keyboard's Next
  // has ended that word, so it hands the same input on, and the keyboard stays up.
  const [handedOn, setHandedOn] = useState<{ to: string; inputKey: string }>();
  if (handedOn && handedOn.to !== photo.lineageId) setHandedOn(undefined);
  const inputKey = handedOn?.inputKey ?? photo.lineageId;
  const goOn = (): void => {
    if (!next) return;
    setHandedOn({ to: next.lineageId, inputKey });
    onShow(next);
  };

  const pick = (label: string): void => {
    caption.change(label);
    onShow(nextUncaptioned(photos, photo));
  };

  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <Field
          key={inputKey}
          isCompact
          label="Caption"
          limit={MAX_CAPTION_LENGTH}
          enterKeyHint={next ? 'next' : 'done'}
          submitBehavior={next ? 'submit' : 'blurAndSubmit'}
          blurOnSubmit={!next}
          style={styles.input}
          value={caption.text}
          problem={caption.problem}
          onChangeText={caption.change}
          onSubmitEditing={goOn}
        />
      </View>
      {caption.text === '' && offered.length > 0 && (
        <View style={styles.chips}>
          <Chips key={photo.lineageId} labels={offered} typed="" onPick={pick} />
        </View>
      )}
      {/* iOS has no key that puts the keyboard away. */}
      {isKeyboardUp && <IconButton label="Done" icon="keyboard-hide" onPress={Keyboard.dismiss} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  field: { flex: 1, minWidth: textWidth(80) },
  input: { minHeight: TOUCH_TARGET },
  chips: { flex: 2 },
});
