import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';

interface LeaveGuard {
  /** Set while the inspector must be asked. */
  answer: ((isLeaving: boolean) => void) | null;
  /** Goes back without asking, once the changes are saved. */
  leave: () => void;
}

/** Holds back every way off a screen, the system's and a browser's Back too, while it `hasChanges`. */
export function useLeaveGuard(hasChanges: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  const isSaved = useRef(false);
  usePreventRemove(hasChanges, ({ data: { action } }) =>
    isSaved.current ? navigation.dispatch(action) : setHeld(action),
  );
  useEffect(() => {
    if (Platform.OS !== 'web' || !hasChanges) return;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [hasChanges]);
  return {
    answer:
      held &&
      ((isLeaving) => {
        setHeld(null);
        if (isLeaving) navigation.dispatch(held);
      }),
    leave() {
      isSaved.current = true;
      if (navigation.isFocused()) navigation.goBack();
    },
  };
}
