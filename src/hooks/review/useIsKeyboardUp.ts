import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

// Android tells only once the keyboard has moved, and a browser never does.
const WHEN = Platform.OS === 'ios' ? 'Will' : 'Did';

export function useIsKeyboardUp(): boolean {
  const [isUp, setIsUp] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener(`keyboard${WHEN}Show`, () => setIsUp(true)),
      Keyboard.addListener(`keyboard${WHEN}Hide`, () => setIsUp(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return isUp;
}
