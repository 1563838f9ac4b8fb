import { Platform } from 'react-native';

export const isBrowser = Platform.OS === 'web';
