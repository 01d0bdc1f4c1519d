import { act, render, screen } from '@testing-library/react-native';
import { isFirstPress, TapShield } from '@/components/shared/TapShield';

const pass = (ms: number) => act(() => void jest.advanceTimersByTime(ms));

test('each tap of a run keeps the shield up, and it drops 400 ms after the last', () => {
  render(<TapShield />);
  act(() => void isFirstPress({ button: {}, x: 100, y: 100 }));
  for (let tap = 0; tap < 5; tap += 1) {
    pass(300);
    expect(screen.toJSON()).not.toBeNull();
    act(() => screen.root.props.onResponderGrant());
  }
  pass(399);
  expect(screen.toJSON()).not.toBeNull();
  pass(1);
  expect(screen.toJSON()).toBeNull();
});
