import { useState, type ReactNode } from 'react';
import { describeFailure } from '@/services/shared/failures';
import { shareErrorLog } from '@/services/shared/shareErrorLog';
import { Button } from './Button';
import { Warning } from './Warning';

/** Tells of its own failure, since it is needed where the app's notices are not running. */
export function ShareErrorLogButton(): ReactNode {
  const [failure, setFailure] = useState<string | null>(null);
  const share = (): Promise<void> =>
    shareErrorLog().then(
      () => setFailure(null),
      async (error) => setFailure(await describeFailure('share the error log', error)),
    );

  return (
    <>
      <Button label="Share error log" onPress={share} />
      {failure && <Warning text={failure} />}
    </>
  );
}
