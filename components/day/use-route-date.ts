import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

const LINK_DELAY = 400;

/**
 * The route's `?date=` as it was written, or "" for none, and a way to change it.
 * Changing a route renders every navigator again, so the screen goes first and the link follows.
 */
export function useRouteDate(): [string, (date: string) => void] {
  const navigation = useNavigation<{ setParams(params: { date?: string }): void }>();
  const inLink = String(useLocalSearchParams<{ date?: string }>().date ?? '').trim();
  const [state, setState] = useState({ inLink, shown: inLink });
  if (state.inLink !== inLink) setState({ inLink, shown: inLink });
  const { shown } = state;

  useEffect(() => {
    if (shown === inLink) return undefined;
    const timer = setTimeout(() => navigation.setParams({ date: shown || undefined }), LINK_DELAY);
    return () => clearTimeout(timer);
  }, [shown, inLink, navigation]);

  return [shown, useCallback((date: string) => setState({ inLink, shown: date }), [inLink])];
}
