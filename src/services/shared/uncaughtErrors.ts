import { Platform } from 'react-native';
import { logFailure } from './errorLog';

const ACTION = 'uncaught error';

/** Logs what no code caught. The platform still handles it as it would have. */
export function logUncaughtErrors(): void {
  if (Platform.OS === 'web') {
    window.addEventListener('error', ({ error, message }) => logFailure(ACTION, error ?? message));
    window.addEventListener('unhandledrejection', ({ reason }) => logFailure(ACTION, reason));
    return;
  }
  const handle = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    logFailure(ACTION, error);
    handle(error, isFatal);
  });
}
