import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import { fontFamily } from '@/theme/metrics';
import type { BandLayout } from '@/types/stamp.types';

export function StampBand({ band }: { band: BandLayout }): ReactNode {
  const { width, height } = band;
  return (
    <View style={[styles.band, { width, height }]} testID="stamp-band">
      {/* Svg drops the fractions of its size, which would leave a bare strip at the photo's edges. */}
      <Svg width={Math.ceil(width)} height={Math.ceil(height)} aria-hidden>
        {band.shapes.map((shape, index) =>
          shape.kind === 'box' ? (
            <Rect
              key={index}
              x={shape.x}
              y={shape.y}
              width={shape.width}
              height={shape.height}
              fill={shape.color}
            />
          ) : (
            <Circle key={index} cx={shape.x} cy={shape.y} r={shape.radius} fill={shape.color} />
          ),
        )}
      </Svg>
      {band.texts.map(({ text, x, y, width, height, fontSize, bold, color, align }, index) => (
        // The box is taller than its line, so that a script with tall marks is not shrunk to fit it.
        <View key={index} style={[styles.line, { left: x, top: y - height, width, height: 3 * height }]}>
          <Text
            numberOfLines={1}
            adjustsFontSizeToFit
            allowFontScaling={false}
            style={{
              fontSize,
              color,
              textAlign: align,
              fontFamily: fontFamily(bold),
            }}
          >
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  band: { position: 'absolute', left: 0, bottom: 0, overflow: 'hidden', pointerEvents: 'none' },
  line: { position: 'absolute', justifyContent: 'center' },
});
