import { isBrowser } from './platform';

const hold = (event: Event): void => event.preventDefault();

/** Makes a browser ask before it reloads or closes the page, until the returned function is called. */
export function askBeforeUnload(): (() => void) | undefined {
  if (!isBrowser) return undefined;
  window.addEventListener('beforeunload', hold);
  return () => window.removeEventListener('beforeunload', hold);
}
