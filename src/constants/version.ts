// eslint-disable-next-line no-restricted-imports -- the one place that holds the version
import config from '../../app.json';

export const APP_VERSION: string = config.expo.version;
