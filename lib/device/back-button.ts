import { BackHandler, Platform } from 'react-native';

/** Takes over Android's Back until the returned function is called. Other systems have no such button. */
export function onBackButton(listener: () => void): (() => void) | undefined {
  if (Platform.OS !== 'android') return undefined;
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}
