import { act, render, screen } from '@testing-library/react-native';
import { isFirstPress, TapShield } from '@/components/shared/TapShield';
import { DOUBLE_TAP_MS } from '@/constants/timing';

const pass = (ms: number) => act(() => void jest.advanceTimersByTime(ms));

test('each tap of a run keeps the shield up, and it drops a double tap’s time after the last', () => {
  render(<TapShield />);
  act(() => void isFirstPress({ button: {}, x: 100, y: 100 }));
  for (let tap = 0; tap < 5; tap += 1) {
    pass(DOUBLE_TAP_MS - 1);
    expect(screen.toJSON()).not.toBeNull();
    act(() => screen.root.props.onResponderGrant());
  }
  pass(DOUBLE_TAP_MS - 1);
  expect(screen.toJSON()).not.toBeNull();
  pass(1);
  expect(screen.toJSON()).toBeNull();
});
