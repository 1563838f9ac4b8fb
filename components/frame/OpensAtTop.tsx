import { useRoute } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { usePageScroll } from './ScrollingPage';

/** Scrolls its page to the top whenever a link, a tab or a date step leads there. Back keeps the reader's place. */
export function OpensAtTop(): null {
  const scroll = usePageScroll();
  // Each arrival brings a new object, even when it names the same date.
  const { params } = useRoute();
  useEffect(() => scroll.toTop(), [scroll, params]);
  return null;
}
