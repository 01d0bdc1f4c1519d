import { useRef } from 'react';
import { useNotices } from '@/contexts/NoticeContext';

/** Runs work that opens one of the system's sheets. */
export type OpenSheet = (action: string, work: () => Promise<void>) => Promise<void>;

/** Ignores a request while another's sheet is open, which the system would reject or never answer. */
export function useSystemSheet(): OpenSheet {
  const { attempt } = useNotices();
  const isOpen = useRef(false);
  return async (action, work) => {
    if (isOpen.current) return;
    isOpen.current = true;
    await attempt(action, work);
    isOpen.current = false;
  };
}
