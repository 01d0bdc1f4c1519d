import { Component, type ErrorInfo, type ReactNode } from 'react';
import { logFailure } from '@/services/shared/errorLog';
import { reasonOf } from '@/services/shared/failures';
import { DeadEnd } from './DeadEnd';
import { ShareErrorLogButton } from './ShareErrorLogButton';

export class CrashBoundary extends Component<{ children: ReactNode }, { reason: string | null }> {
  state = { reason: null };

  static getDerivedStateFromError(error: unknown): { reason: string } {
    return { reason: reasonOf(error) };
  }

  componentDidCatch(error: unknown, { componentStack }: ErrorInfo): void {
    logFailure(`draw ${/\bat (\w+)/.exec(componentStack ?? '')?.[1] ?? 'a screen'}`, error);
  }

  render(): ReactNode {
    const { reason } = this.state;
    if (reason === null) return this.props.children;
    return (
      <DeadEnd title="Something went wrong" text={`Your visits and photos are still stored. (${reason})`}>
        <ShareErrorLogButton />
      </DeadEnd>
    );
  }
}
