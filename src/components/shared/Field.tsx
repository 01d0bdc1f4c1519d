import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { MAX_INPUT_LENGTH } from '@/constants/limits';
import { announce } from '@/contexts/NoticeContext';
import { palette } from '@/theme/colors';
import { RADIUS, fontFamily, textSize } from '@/theme/metrics';
import { Label } from './Label';
import { useKeepInView } from './ScrollingBody';

// A phone's multi-line input grows with its text by itself.
const IN_BROWSER: object = Platform.OS === 'web' ? { fieldSizing: 'content' } : {};
// The system cuts a paste short before laying it out, and says nothing. What it lets past the cap gives that away.
const OVERFLOW = 100;

export interface FieldHandle {
  /** Also brings the field and its problem into view, even if it has the focus already. */
  focus: () => void;
}

export interface FieldProps extends TextInputProps {
  label: string;
  /** The most characters that are valid, which a refusal names. The input itself takes up to `maxLength`. */
  limit: number;
  problem?: string | null;
  /** Shown after the label. */
  note?: string;
  /** Lies under the input, and is kept in view with it. */
  below?: ReactNode;
  /** Shows the label inside the empty input, where there is no room above it. */
  isCompact?: boolean;
  ref?: Ref<FieldHandle>;
}

export function Field({
  label,
  limit,
  maxLength = MAX_INPUT_LENGTH,
  value = '',
  problem: ownProblem,
  note,
  below,
  isCompact,
  ref,
  ...props
}: FieldProps): ReactNode {
  const whole = useRef<View>(null);
  const input = useRef<TextInput>(null);
  const { keep, release } = useKeepInView();
  useImperativeHandle(ref, () => ({
    focus() {
      input.current?.focus();
      keep(whole);
    },
  }));
  const [refusal, setRefusal] = useState<{ kept: string } | null>(null);
  const isRefused = refusal?.kept === value;
  const problem = isRefused
    ? `${label} can have at most ${limit} characters, so that text was not added`
    : ownProblem;
  const change = (text: string): void => {
    const fits = text.length <= maxLength;
    setRefusal(fits ? null : { kept: value });
    if (fits) props.onChangeText?.(text);
  };
  const announceProblem = useEffectEvent(() => problem && announce(problem));
  const isInvalid = Boolean(problem);
  useEffect(() => void announceProblem(), [isInvalid, refusal]);
  return (
    <View ref={whole} collapsable={false} style={styles.field}>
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
        ref={input}
        value={value.slice(0, maxLength)}
        maxLength={maxLength + OVERFLOW}
        onChangeText={change}
        onFocus={(event) => {
          keep(whole);
          props.onFocus?.(event);
        }}
        onBlur={(event) => {
          release(whole);
          props.onBlur?.(event);
        }}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          props.multiline && !isCompact && styles.tall,
          props.style,
          problem ? styles.invalid : null,
        ]}
      />
      {problem && (
        <Label size={14} color="error" role="alert" aria-live="polite">
          {problem}
        </Label>
      )}
      {below}
      {/* Only what an earlier version stored can be this long. */}
      {value.length > maxLength && (
        <Label size={14} color="warning">
          Only the start is shown. Changing it drops the rest.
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
  multiline: { maxHeight: 112, paddingVertical: 12, textAlignVertical: 'top', ...IN_BROWSER },
  tall: { minHeight: 110, maxHeight: 220 },
  invalid: { borderColor: palette.error },
});
