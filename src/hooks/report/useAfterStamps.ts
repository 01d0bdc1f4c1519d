import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useObservable } from '@/hooks/shared/useObservable';
import { livePhotos } from '@/rules/review/slots';
import type { VisitRecord } from '@/types/visit.types';

/** Runs the action that was last asked for. With `mustWait`, only once each photo's first stamp is made or has failed. */
export function useAfterStamps<Name extends string>(
  record: VisitRecord,
  mustWait: boolean,
  actions: Record<Name, () => unknown>,
): { run: (name: Name) => void; cancel: () => void; isWaiting: boolean } {
  const failures = useObservable(useServices().stamps.failures);
  const [due, setDue] = useState<Name | null>(null);
  const isStamping = livePhotos(record.photos).some(({ id, stampedPath }) => !stampedPath && !failures[id]);

  const runDue = useEffectEvent(() => due && actions[due]());
  useEffect(() => void (isStamping || runDue()), [isStamping]);

  return {
    run: (name) => void (mustWait && isStamping ? setDue(name) : actions[name]()),
    cancel: () => setDue(null),
    isWaiting: due !== null && isStamping,
  };
}
