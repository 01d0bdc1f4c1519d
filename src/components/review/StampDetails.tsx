import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '@/components/shared/Button';
import { Label } from '@/components/shared/Label';
import { useIsWide } from '@/hooks/shared/useIsWide';
import { positionText, timeText } from '@/rules/stamp/stampText';
import { palette } from '@/theme/colors';
import { GUTTER, textScale, TOUCH_TARGET } from '@/theme/metrics';
import type { Photo } from '@/types/photo.types';
import type { PhotoWarning } from '@/types/warning.types';
import { NoteLine, WarningLine } from './DetailLines';
import { WarningButton, hasButton } from './WarningButton';

const TALL_SCREEN = 740;
/** Of the window's height. */
const OPEN_SHARE = { underPhoto: 0.33, besidePhoto: 0.5 };

export function DetailsButton({
  isOpen,
  onChange,
}: {
  isOpen: boolean;
  onChange: (isOpen: boolean) => void;
}): ReactNode {
  return (
    <IconButton
      label={isOpen ? 'Fewer details' : 'All details'}
      icon={isOpen ? 'info' : 'info-outline'}
      color="detail"
      onPress={() => onChange(!isOpen)}
    />
  );
}

interface StampDetailsProps {
  photo: Photo;
  /** Worst first. */
  warnings: PhotoWarning[];
  /** Remarks on the photo's place and time that are no warnings. */
  notes?: string[];
  isOpen: boolean;
  /** Offers the buttons that deal with a warning. */
  isEditable?: boolean;
}

/** A strip with the worst warning and its remedy. The others, and the stamp as text, open beneath it. */
export function StampDetails({
  photo,
  warnings,
  notes = [],
  isOpen,
  isEditable,
}: StampDetailsProps): ReactNode {
  const [worst, ...others] = warnings;
  const withButtons = isEditable ? warnings.filter(hasButton) : [];
  // While the others are out of sight, the strip lends its place to one of theirs.
  const offered = withButtons.find((warning) => warning === worst || !isOpen);
  const { height } = useWindowDimensions();
  const isWide = useIsWide();

  const strip = (
    <View style={[styles.strip, height >= TALL_SCREEN && styles.roomy]} testID="preview-status">
      <View style={styles.words}>
        {worst ? (
          <WarningLine
            warning={worst}
            moreCount={isOpen ? 0 : others.length}
            note={isOpen || offered ? undefined : notes[0]}
          />
        ) : (
          <NoteLine note={notes[0]} />
        )}
      </View>
      {offered && <WarningButton key={photo.id} warning={offered} photo={photo} />}
    </View>
  );
  if (!isOpen) return <View style={styles.panel}>{strip}</View>;
  // Large text gives the foot another row, which the photo should not pay for alone.
  const maxHeight = isWide
    ? height * OPEN_SHARE.besidePhoto
    : height * OPEN_SHARE.underPhoto - (textScale() - 1) * TOUCH_TARGET;
  return (
    <ScrollView
      key={photo.id}
      testID="all-details"
      tabIndex={0}
      persistentScrollbar
      nestedScrollEnabled
      style={[styles.panel, { maxHeight }]}
    >
      {worst && strip}
      <View style={styles.lines}>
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
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: palette.card },
  strip: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingRight: 4,
  },
  roomy: { minHeight: 60 },
  words: { flex: 1 },
  lines: { gap: 2, paddingHorizontal: GUTTER, paddingVertical: 8 },
  other: { flexDirection: 'row', alignItems: 'center', paddingBottom: 6 },
});
