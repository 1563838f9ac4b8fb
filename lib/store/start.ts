// Loads what is saved, and keeps the clock, the reminders and the widget in step with it.
import { useEffect, useState } from 'react';
import { onForeground } from '@/lib/device/foreground';
import { describePage } from '@/lib/device/web-page';
import { istDayNumberAt, MINUTE } from '@/lib/engine';
import { redrawWidgets } from '@/lib/widget/home-screen';
import { useFeed } from './calendar';
import { startClock, stopClock, useClock } from './clock';
import { loadDocuments } from './documents';
import { useFamily } from './family';
import { forgetArmedReminders, syncReminders } from './reminder-sync';
import { useSettings } from './settings';
import { hideToast } from './toast';
import { currentWords } from './words';

/** Lets the screen paint first, and makes one sync of a burst of changes. */
const SYNC_DELAY = 100;
let syncTimer: ReturnType<typeof setTimeout> | undefined;

function syncSoon(): void {
  clearTimeout(syncTimer);
  syncTimer = setTimeout(() => {
    const t = currentWords();
    describePage(t.language, t.app.name.join(' '));
    void syncReminders();
    void redrawWidgets(useSettings.getState(), useFeed.getState().remote);
  }, SYNC_DELAY);
}

function onTick({ now }: { now: number }, before: { now: number }): void {
  const hasJumped = Math.abs(now - before.now) > MINUTE;
  // iOS counts down to a reminder instead of watching the clock, so a changed clock needs them set afresh.
  if (hasJumped) forgetArmedReminders();
  if (hasJumped || istDayNumberAt(now) !== istDayNumberAt(before.now)) syncSoon();
}

/** Resolves once the screens have what they need, to a function that stops everything. */
export async function startApp(): Promise<() => void> {
  forgetArmedReminders();
  const stopSaving = await loadDocuments();
  startClock();
  syncSoon();

  const stops = [
    stopSaving,
    useSettings.subscribe(syncSoon),
    useFeed.subscribe((feed, before) => feed.remote !== before.remote && syncSoon()),
    useFamily.subscribe(syncSoon),
    useClock.subscribe(onTick),
    onForeground(() => {
      startClock();
      syncSoon();
    }),
    () => clearTimeout(syncTimer),
    stopClock,
    hideToast,
  ];
  return () => stops.forEach((stop) => stop());
}

export function useStartedApp(alsoAwaited: Promise<unknown>): boolean {
  const [isStarted, setIsStarted] = useState(false);
  useEffect(() => {
    const starting = startApp();
    void Promise.all([starting, alsoAwaited]).then(() => setIsStarted(true));
    return () => void starting.then((stop) => stop());
  }, [alsoAwaited]);
  return isStarted;
}
