import { InteractionManager } from 'react-native';

/** Safari has no `requestIdleCallback`, which react-native-web makes up for. */
export function whenIdle(work: () => void): void {
  InteractionManager.runAfterInteractions(work);
}
