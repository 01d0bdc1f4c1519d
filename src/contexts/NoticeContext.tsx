import { createContext, useContext, useEffect, useMemo, useReducer, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { GLANCE_MS, READING_MS_PER_CHARACTER, UNDO_MS } from '@/constants/notices';
import { describeFailure } from '@/services/shared/failures';

/** Where a notice with an Undo belongs. */
export const UNDO_SCREENS = ['Review', 'Preview', 'Removed'];

export interface Notice {
  message: string;
  undo?: () => void;
  /** It tells of an action that changes the screen, so it outlasts one such change. */
  isAhead?: boolean;
}

interface Notices {
  /** For this screen. One with an Undo also follows to the screens where that belongs. */
  notify: (message: string, undo?: () => void) => void;
  /** For an action that leaves its screen: the message shows on the next one too. */
  notifyAhead: (message: string) => void;
  dismiss: () => void;
  /** On a change of screen: drops the notice, unless it was sent ahead or its Undo still belongs. */
  leaveScreen: (keepsUndo: boolean) => void;
  /** Runs `work`, and says why if it fails. `action` completes "Could not …". Resolves to success. */
  attempt: (action: string, work: () => Promise<unknown>) => Promise<boolean>;
}

type NoticeEvent =
  { type: 'show' | 'expire'; notice: Notice } | { type: 'dismiss' } | { type: 'leave'; keepsUndo: boolean };

const CurrentNotice = createContext<Notice | null>(null);
const NoticeActions = createContext<Notices | null>(null);

function nextNotice(current: Notice | null, event: NoticeEvent): Notice | null {
  switch (event.type) {
    case 'show':
      return event.notice;
    case 'leave':
      if (current?.isAhead) return { message: current.message };
      return current?.undo && event.keepsUndo ? current : null;
    case 'expire':
      return event.notice === current ? null : current;
    case 'dismiss':
      return null;
  }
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
    const shownMs = notice.undo ? UNDO_MS : GLANCE_MS + notice.message.length * READING_MS_PER_CHARACTER;
    const timer = setTimeout(() => dispatch({ type: 'expire', notice }), shownMs);
    return () => clearTimeout(timer);
  }, [notice]);

  const actions = useMemo((): Notices => {
    const notify: Notices['notify'] = (message, undo) =>
      dispatch({ type: 'show', notice: { message, undo } });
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
      notifyAhead: (message) => dispatch({ type: 'show', notice: { message, isAhead: true } }),
      attempt,
      dismiss: () => dispatch({ type: 'dismiss' }),
      leaveScreen: (keepsUndo) => dispatch({ type: 'leave', keepsUndo }),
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
