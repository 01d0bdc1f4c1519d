import { createContext, useContext, useEffect, useMemo, useReducer, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { describeFailure } from '@/services/shared/failures';

export interface Notice {
  message: string;
  undo?: () => void;
  shownAt: number;
}

interface Notices {
  notify: (message: string, undo?: () => void) => void;
  dismiss: () => void;
  /** On a change of screen: drops the notice, unless it told of this very change or its Undo still belongs. */
  leaveScreen: (keepsUndo: boolean) => void;
  /** Runs `work`, and says why if it fails. `action` completes "Could not …". Resolves to success. */
  attempt: (action: string, work: () => Promise<unknown>) => Promise<boolean>;
}

type NoticeEvent =
  | { type: 'show' | 'expire'; notice: Notice }
  | { type: 'dismiss' }
  | { type: 'leave'; keepsUndo: boolean; at: number };

const SAME_ACTION_MS = 400;

const CurrentNotice = createContext<Notice | null>(null);
const NoticeActions = createContext<Notices | null>(null);

function nextNotice(current: Notice | null, event: NoticeEvent): Notice | null {
  if (event.type === 'show') return event.notice;
  if (event.type === 'leave' && current) {
    const belongs = current.undo ? event.keepsUndo : event.at - current.shownAt < SAME_ACTION_MS;
    return belongs ? current : null;
  }
  return event.type === 'expire' && event.notice !== current ? current : null;
}

/** For phones, where `aria-live` does not reach a text. Browsers read `aria-live` instead. */
export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}

export function NoticeProvider({ children }: { children: ReactNode }): ReactNode {
  const [notice, dispatch] = useReducer(nextNotice, null);

  useEffect(() => {
    if (!notice) return;
    announce(notice.message);
    const readingMs = notice.undo ? 10_000 : 2_500 + notice.message.length * 70;
    const timer = setTimeout(() => dispatch({ type: 'expire', notice }), readingMs);
    return () => clearTimeout(timer);
  }, [notice]);

  const actions = useMemo((): Notices => {
    const notify: Notices['notify'] = (message, undo) =>
      dispatch({ type: 'show', notice: { message, undo, shownAt: performance.now() } });
    const attempt: Notices['attempt'] = async (action, work) => {
      try {
        await work();
        return true;
      } catch (error) {
        notify(await describeFailure(action, error));
        return false;
      }
    };
    return {
      notify,
      attempt,
      dismiss: () => dispatch({ type: 'dismiss' }),
      leaveScreen: (keepsUndo) => dispatch({ type: 'leave', keepsUndo, at: performance.now() }),
    };
  }, []);

  return (
    <NoticeActions value={actions}>
      <CurrentNotice value={notice}>{children}</CurrentNotice>
    </NoticeActions>
  );
}

export function useNotices(): Notices {
  const actions = useContext(NoticeActions);
  if (!actions) throw new Error('useNotices needs a NoticeProvider above it');
  return actions;
}

export function useCurrentNotice(): Notice | null {
  return useContext(CurrentNotice);
}
