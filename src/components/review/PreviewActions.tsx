import type { ReactNode } from 'react';
import { Button, ButtonRow } from '@/components/shared/Button';
import { Field } from '@/components/shared/Field';
import { useCaption } from '@/hooks/review/useCaption';
import type { Photo } from '@/types/photo.types';

interface PreviewActionsProps {
  photo: Photo;
  onDelete: () => void;
  onRetake: () => void;
}

export function PreviewActions({ photo, onDelete, onRetake }: PreviewActionsProps): ReactNode {
  const caption = useCaption(photo);
  return (
    <>
      {/* A new input for each photo, so that a word still being composed stays with its own. */}
      <Field
        key={photo.lineageId}
        isCompact
        label="Caption"
        multiline
        blurOnSubmit
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        value={caption.text}
        problem={caption.problem}
        onChangeText={caption.change}
      />
      <ButtonRow>
        <Button label="Delete" kind="danger" icon="delete" onPress={onDelete} />
        <Button label="Retake" kind="main" icon="replay" onPress={onRetake} />
      </ButtonRow>
    </>
  );
}
