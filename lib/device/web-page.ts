import { isBrowser } from './platform';

/** Screen readers in a browser choose their voice by the page's language. */
export function describePage(language: string, title: string): void {
  if (!isBrowser) return;
  document.documentElement.lang = language;
  document.title = title;
}
