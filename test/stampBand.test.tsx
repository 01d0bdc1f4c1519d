import { render, screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
import { StampBand } from '@/components/stamp/StampBand';

test("the band's drawing reaches its edges at a fractional size in points", () => {
  render(<StampBand band={{ width: 682.67, height: 112.64, shapes: [], texts: [] }} />);
  const drawing = screen.UNSAFE_getByType(
    (Platform.OS === 'ios' ? 'RNSVGSvgView' : 'RNSVGSvgViewAndroid') as any,
  );
  expect(StyleSheet.flatten(drawing.props.style)).toMatchObject({ width: 683, height: 113 });
});
