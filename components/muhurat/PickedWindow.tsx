import { useLocalSearchParams } from 'expo-router';
import { useRoute } from 'expo-router/react-navigation';
import { type ReactElement, type RefObject, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { usePageScroll } from '@/components/frame/ScrollingPage';
import { attempt, type SolarDay } from '@/lib/engine';
import { clearWindowsDuring, holds, wholeDayOf } from '@/lib/rules';
import { useHousehold } from '@/lib/store/household';
import { useLocation } from '@/lib/store/settings';
import { useToast } from '@/lib/store/toast';
import { useWords } from '@/lib/store/words';
import { ClearWindowRow } from './ClearWindowRow';

/** The instant that the route's `?at=` names, if it lies in the day. */
export function usePickedInstant(day: SolarDay): number | undefined {
  const { at } = useLocalSearchParams<{ at?: string }>();
  return holds(wholeDayOf(day), Number(at)) ? Number(at) : undefined;
}

/** Leaves the row above it in sight. */
const CLEARANCE = 96;

/** Scrolls to a view once for each arrival at the route, after the page's own scroll to its top. */
function useRevealOnArrival(): RefObject<View | null> {
  const scroll = usePageScroll();
  const view = useRef<View>(null);
  const { params } = useRoute();
  const revealedFor = useRef<typeof params>(undefined);
  // As a sheet goes, a browser scrolls back to the button that opened it.
  const isUnderSheet = useToast(({ openSheets }) => openSheets > 0);
  useEffect(() => {
    if (isUnderSheet || revealedFor.current === params) return undefined;
    const frame = requestAnimationFrame(() => {
      revealedFor.current = params;
      scroll.reveal(view.current, CLEARANCE);
    });
    return () => cancelAnimationFrame(frame);
  }, [scroll, params, isUnderSheet]);
  return view;
}

/** The clear window that holds an instant, scrolled into view. After a change of city there may be none. */
export function PickedWindow({ date, at }: { date: string; at: number }): ReactElement | null {
  const t = useWords();
  const location = useLocation();
  const household = useHousehold();
  const view = useRevealOnArrival();
  const clear = attempt(() => clearWindowsDuring({ start: at, end: at + 1 }, location, household)).value?.[0];
  return clear ? (
    <View ref={view} collapsable={false} className="bg-shubh-fill">
      <ClearWindowRow label={t.muhurat.clearWindow} clear={clear} dateInView={date} />
    </View>
  ) : null;
}
