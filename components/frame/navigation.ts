import { router, useNavigation } from 'expo-router';
import { useRoute } from 'expo-router/react-navigation';
import type { Route } from '@/lib/store/routes';

const TAB_ROUTE = /^\/(muhurat|festivals|settings)?(\?|$)/;

/** A tab is returned to, and never stacked a second time. `navigate` also makes one screen of a double tap. */
export function openRoute(route: Route): void {
  if (TAB_ROUTE.test(route) && router.canDismiss()) router.dismissTo(route);
  else router.navigate(route);
}

/** A screen that a link opened has nothing behind it, so Back leads to Today. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));

type Params = Record<string, string | undefined>;

/** Like `router.setParams`, but it takes an undefined one out of the link, where the router would write "undefined". */
export function useChangeParams(): (changes: Params) => void {
  const navigation = useNavigation<{ replaceParams(params: Params): void }>();
  const { params } = useRoute();
  return (changes) => {
    const kept = Object.entries({ ...params, ...changes }).filter(([, value]) => value !== undefined);
    navigation.replaceParams(Object.fromEntries(kept));
  };
}
