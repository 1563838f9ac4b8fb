import { router } from 'expo-router';
import type { Route } from '@/lib/store/routes';

const TAB_ROUTE = /^\/(muhurat|festivals|settings)?(\?|$)/;

/** A tab is returned to, and never stacked a second time. `navigate` also makes one screen of a double tap. */
export function openRoute(route: Route): void {
  if (TAB_ROUTE.test(route) && router.canDismiss()) router.dismissTo(route);
  else router.navigate(route);
}

/** A screen that a link opened has nothing behind it, so Back leads to Today. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));
