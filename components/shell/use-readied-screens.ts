import { router, useFocusEffect, useNavigation } from 'expo-router';
import { useCallback } from 'react';
import { istDateAt } from '@/lib/engine';
import { upcomingObservances } from '@/lib/rules';
import { currentCalendar } from '@/lib/store/calendar';
import { observanceRoute } from '@/lib/store/routes';

/** Screens are drawn before they are asked for, in stages, while the user reads the first. */
export const READYING_GAP = 400;

function readyFestival(): void {
  const [next] = upcomingObservances(istDateAt(Date.now()), currentCalendar(), 1);
  if (next) router.prefetch(observanceRoute(next));
}

/** A readied screen is reused for whatever date or festival is then opened. */
const READIED = [
  { name: 'panchang', ready: () => router.prefetch('/panchang') },
  { name: 'festival/[id]', ready: readyFestival },
];

type StackNavigation = { getState(): { preloadedRoutes?: { name: string }[] } };

/** Going back discards a screen, so on each return the missing ones are readied again. */
export function useReadiedScreens(): void {
  const stack = useNavigation<StackNavigation>();
  useFocusEffect(
    useCallback(() => {
      const readied = stack.getState().preloadedRoutes?.map(({ name }) => name);
      const timers = READIED.filter(({ name }) => !readied?.includes(name)).map(({ ready }, position) =>
        setTimeout(ready, READYING_GAP * (position + 1)),
      );
      return () => timers.forEach(clearTimeout);
    }, [stack]),
  );
}
