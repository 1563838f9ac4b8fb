import { useLocalSearchParams } from 'expo-router';
import { useRoute } from 'expo-router/react-navigation';
import { type ReactElement, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { usePageScroll } from '@/components/frame/ScrollingPage';
import { attempt, type SolarDay } from '@/lib/engine';
import { clearWindowsDuring, holds, wholeDayOf } from '@/lib/rules';
import { useHousehold } from '@/lib/store/household';
import { useLocation } from '@/lib/store/settings';
import { useWords } from '@/lib/store/words';
import { ClearWindowRow } from './ClearWindowRow';

/** The instant that the route's `?at=` names, if it lies in the day. */
export function usePickedInstant(day: SolarDay): number | undefined {
  const { at } = useLocalSearchParams<{ at?: string }>();
  return holds(wholeDayOf(day), Number(at)) ? Number(at) : undefined;
}

/** Leaves the row above it in sight. */
const CLEARANCE = 96;

/** The clear window that holds an instant, scrolled into view. After a change of city there may be none. */
export function PickedWindow({ date, at }: { date: string; at: number }): ReactElement | null {
  const t = useWords();
  const location = useLocation();
  const household = useHousehold();
  const scroll = usePageScroll();
  const view = useRef<View>(null);
  const { params } = useRoute();
  useEffect(() => {
    // The next frame comes after the page's own scroll to its top, and after this view is laid out.
    const frame = requestAnimationFrame(() => scroll.reveal(view.current, CLEARANCE));
    return () => cancelAnimationFrame(frame);
  }, [scroll, params]);

  const clear = attempt(() => clearWindowsDuring({ start: at, end: at + 1 }, location, household)).value?.[0];
  return clear ? (
    <View ref={view} collapsable={false} className="bg-shubh-fill">
      <ClearWindowRow label={t.muhurat.clearWindow} clear={clear} dateInView={date} />
    </View>
  ) : null;
}
