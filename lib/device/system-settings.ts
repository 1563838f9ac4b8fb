import { Linking } from 'react-native';
import { isBrowser } from './platform';

/** It is undefined in a browser, because a page cannot open its browser's settings. */
export const openSystemSettings = isBrowser ? undefined : (): Promise<void> => Linking.openSettings();
