import { useEffect, useEffectEvent, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { announce } from '@/contexts/NoticeContext';
import { palette } from '@/theme/colors';

import { RADIUS, fontFamily, textSize } from '@/theme/metrics';
import { Label } from './Label';

// A phone's multi-line input does this by itself.
const GROWS_WITH_TEXT: object = Platform.OS === 'web' ? { fieldSizing: 'content' } : {};

export interface FieldProps extends TextInputProps {
  label: string;
  problem?: string | null;
  /** Shown after the label. */
  note?: string;
  /** Shows the label inside the empty input, where there is no room above it. */
  isCompact?: boolean;
  ref?: Ref<TextInput>;
}

export function Field({ label, problem, note, isCompact, ...props }: FieldProps): ReactNode {
  const announceProblem = useEffectEvent(() => problem && announce(problem));
  const isInvalid = Boolean(problem);
  useEffect(() => void announceProblem(), [isInvalid]);
  return (
    <View style={styles.field}>
      {!isCompact && (
        <Label size={14}>
          {label}
          {note && <Label size={13} color="muted">{`  ${note}`}</Label>}
        </Label>
      )}
      <TextInput
        aria-label={label}
        aria-invalid={isInvalid}
        placeholder={isCompact ? label : undefined}
        placeholderTextColor={palette.mutedOnPaper}
        autoComplete="off"
        {...props}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          props.multiline && !isCompact && styles.tall,
          problem ? styles.invalid : null,
        ]}
      />
      {problem && (
        <Label size={14} color="error" role="alert" aria-live="polite">
          {problem}
        </Label>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  input: {
    minHeight: 50,
    paddingHorizontal: 12,
    borderRadius: RADIUS,
    borderWidth: 2,
    borderColor: palette.white,
    backgroundColor: palette.white,
    color: palette.navy,
    fontFamily: fontFamily(),
    fontSize: textSize(16),
  },
  multiline: { maxHeight: 112, paddingVertical: 12, textAlignVertical: 'top', ...GROWS_WITH_TEXT },
  tall: { minHeight: 110, maxHeight: 220 },
  invalid: { borderColor: palette.error },
});
