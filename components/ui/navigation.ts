import { router } from 'expo-router';

/** A tab is returned to, never stacked a second time. `navigate` also makes one screen of a double tap. */
export function openRoute(route: string): void {
  const isTab = route === '/' || route.startsWith('/muhurat');
  if (isTab && router.canDismiss()) router.dismissTo(route);
  else router.navigate(route);
}

/** A screen opened from a link has nothing behind it. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));
