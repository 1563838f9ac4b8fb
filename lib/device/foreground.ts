import { AppState } from 'react-native';

/** Calls the listener each time the app returns to the foreground. Returns a function that stops listening. */
export function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => subscription.remove();
}
