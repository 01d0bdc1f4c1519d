import { Component, type ReactNode } from 'react';
import { reasonOf } from '@/services/shared/failures';
import { DeadEnd } from './DeadEnd';

export class CrashBoundary extends Component<{ children: ReactNode }, { reason: string | null }> {
  state = { reason: null };

  static getDerivedStateFromError(error: unknown): { reason: string } {
    return { reason: reasonOf(error) };
  }

  render(): ReactNode {
    const { reason } = this.state;
    if (reason === null) return this.props.children;
    return (
      <DeadEnd title="Something went wrong" text={`Your visits and photos are still stored. (${reason})`} />
    );
  }
}
