import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '@/components/shared/Button';
import { Label } from '@/components/shared/Label';
import type { PhotoWarning } from '@/rules/review/photoWarnings';
import { withFailure } from '@/rules/stamp/photoStatus';
import { positionText, timeText } from '@/rules/stamp/stampText';
import { palette } from '@/theme/colors';
import { GUTTER, TOUCH_TARGET } from '@/theme/metrics';
import type { Photo, StampFailure } from '@/types/photo.types';
import { WarningLine, SummaryLine } from './DetailLines';
import { WarningButton, hasButton } from './WarningButton';

const TALL_SCREEN = 740;

interface StampDetailsProps {
  photo: Photo;
  warnings: PhotoWarning[];
  failure?: StampFailure;
  /** Remarks on the photo's place and time that are no warnings. */
  notes?: string[];
  /** Offers the buttons that deal with a warning. */
  isEditable?: boolean;
}

/**
 * A strip of three lines at most, so that the photo above it never jumps: the worst warning with its remedy,
 * or else the stamp in brief. All the rest opens beneath it.
 */
export function StampDetails({
  photo,
  warnings,
  failure,
  notes = [],
  isEditable,
}: StampDetailsProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const all = withFailure(warnings, failure);
  const [worst, ...others] = all;
  const withButtons = isEditable ? all.filter(hasButton) : [];
  // While the others are out of sight, the strip lends its place to one of theirs.
  const offered = withButtons.find((warning) => warning === worst || !isOpen);
  const isTall = useWindowDimensions().height >= TALL_SCREEN;

  return (
    <View style={[styles.panel, isOpen && styles.open]}>
      <View style={[styles.strip, isTall && styles.roomy]} testID="preview-status">
        <View style={styles.words}>
          {worst ? (
            <WarningLine
              warning={worst}
              moreCount={isOpen ? 0 : others.length}
              note={isOpen || offered ? undefined : notes[0]}
            />
          ) : isOpen ? (
            <Label bold size={14}>
              Details
            </Label>
          ) : (
            <>
              <SummaryLine isLead text={notes[0] ?? photo.address} />
              <SummaryLine text={positionText(photo)} />
              <SummaryLine text={timeText(photo)} />
            </>
          )}
        </View>
        {offered && <WarningButton key={photo.id} warning={offered} photo={photo} />}
        <IconButton
          label={isOpen ? 'Fewer details' : 'All details'}
          icon={isOpen ? 'expand-more' : 'info-outline'}
          color="detail"
          onPress={() => setIsOpen(!isOpen)}
        />
      </View>
      {isOpen && (
        <ScrollView key={photo.id} tabIndex={0} persistentScrollbar contentContainerStyle={styles.lines}>
          {others.map((warning) => (
            <View key={warning.kind} style={styles.other}>
              <View style={styles.words}>
                <WarningLine warning={warning} />
              </View>
              {withButtons.includes(warning) && <WarningButton warning={warning} photo={photo} />}
            </View>
          ))}
          {photo.landmark && (
            <Label bold size={14}>
              {photo.landmark}
            </Label>
          )}
          {photo.address && <Label size={14}>{photo.address}</Label>}
          {[positionText(photo), timeText(photo), ...notes].map((line) => (
            <Label key={line} size={14} color="detail">
              {line}
            </Label>
          ))}
          {photo.caption && <Label size={14}>{`“${photo.caption}”`}</Label>}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: palette.card },
  open: { flexShrink: 1, maxHeight: '42%' },
  strip: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingRight: 4,
  },
  roomy: { minHeight: 68 },
  words: { flex: 1 },
  lines: { gap: 2, paddingHorizontal: GUTTER, paddingBottom: 8 },
  other: { flexDirection: 'row', alignItems: 'center', paddingBottom: 6 },
});
