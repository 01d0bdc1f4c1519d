import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow } from '@/components/shared/Button';
import { useIsWide } from '@/hooks/shared/useIsWide';
import type { Difference } from '@/rules/review/compareTakes';
import { textScale } from '@/theme/metrics';
import { TakeDifferences } from './TakeDifferences';

/** Four lines of differences, and the height of the shutter that was here. */
const FOOT_HEIGHT = 84;
/** Larger text leaves no room for a word between two buttons. */
const MOST_TEXT_BETWEEN_BUTTONS = 1.15;

interface TakeChoiceProps {
  differences: Difference[];
  onKeepPrevious: () => void;
  onKeepNew: () => void;
  onRetakeAgain: () => void;
  /** Given when the previous take hid something. */
  onMark?: () => void;
}

/** In every layout only words lie where the shutter was, under a finger that may press again. */
export function TakeChoice({
  differences,
  onKeepPrevious,
  onKeepNew,
  onRetakeAgain,
  onMark,
}: TakeChoiceProps): ReactNode {
  const words = <TakeDifferences differences={differences} />;
  const keepButtons = (
    <ButtonRow>
      <Button label="Keep previous" style={styles.keep} onPress={onKeepPrevious} />
      <Button label="Keep new" kind="main" style={styles.keep} onPress={onKeepNew} />
    </ButtonRow>
  );
  const otherButtons = (
    <ButtonRow>
      {onMark && <Button label="Mark" style={styles.other} onPress={onMark} />}
      <Button label="Retake again" style={styles.other} onPress={onRetakeAgain} />
    </ButtonRow>
  );
  if (useIsWide()) {
    return (
      <>
        <View style={styles.wideWords}>{words}</View>
        {keepButtons}
        {otherButtons}
      </>
    );
  }
  if (onMark && textScale() > MOST_TEXT_BETWEEN_BUTTONS) {
    return (
      <>
        {keepButtons}
        {otherButtons}
        <View style={styles.wideWords}>{words}</View>
      </>
    );
  }
  return (
    <>
      {keepButtons}
      <View style={styles.foot}>
        {onMark && <Button label="Mark" style={styles.again} onPress={onMark} />}
        <View style={styles.words}>{words}</View>
        <Button
          aria-label="Retake again"
          label={'Retake\nagain'}
          style={styles.again}
          onPress={onRetakeAgain}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // Both fit one row of the panel in a wide window.
  keep: { paddingHorizontal: 4 },
  other: { minWidth: '30%', paddingHorizontal: 4 },
  wideWords: { minHeight: FOOT_HEIGHT },
  foot: { flexDirection: 'row', gap: 8 },
  words: { flex: 1 },
  again: { minHeight: FOOT_HEIGHT, alignSelf: 'flex-end', flexGrow: 0, minWidth: 0, paddingHorizontal: 12 },
});
