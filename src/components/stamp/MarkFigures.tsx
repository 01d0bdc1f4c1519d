import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Ellipse, Rect } from 'react-native-svg';
import { layoutMarks } from '@/rules/stamp/marks';
import type { Size } from '@/types/geometry.types';
import type { Marks } from '@/types/marks.types';

interface MarkFiguresProps {
  marks: Marks;
  /** The room that the turned photo takes. */
  size: Size;
  /** The same in the pixels that boxes snap to, where those are finer. */
  pixels?: Size;
}

/** A photo's circles and boxes, laid over it. */
export function MarkFigures({ marks, size, pixels = size }: MarkFiguresProps): ReactNode {
  if (marks.shapes.length === 0) return null;
  // Svg drops the fractions of its size, which would leave a bare strip at the photo's edges.
  const [width, height] = [Math.ceil(size.width), Math.ceil(size.height)];
  const scale = pixels.width / size.width;
  return (
    <Svg
      testID="mark-figures"
      width={width}
      height={height}
      viewBox={`0 0 ${width * scale} ${height * scale}`}
      preserveAspectRatio="none"
      style={styles.layer}
      aria-hidden
    >
      {layoutMarks(marks, pixels).map(({ x, y, width, height, color, ...figure }, index) =>
        figure.kind === 'box' ? (
          <Rect key={index} x={x} y={y} width={width} height={height} fill={color} />
        ) : (
          <Ellipse
            key={index}
            cx={x + width / 2}
            cy={y + height / 2}
            rx={width / 2}
            ry={height / 2}
            fill="none"
            stroke={color}
            strokeWidth={figure.strokeWidth}
          />
        ),
      )}
    </Svg>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' } });
