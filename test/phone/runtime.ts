// A relaunch is a new JavaScript runtime, in which the app's real starter begins afresh.

const { createStarter: createReally } = jest.requireActual('@/services/startOnce');
let start = createReally();

export const createStarter = () => () => start();
export const newRuntime = () => void (start = createReally());
