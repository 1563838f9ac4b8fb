// Loads what is saved, and keeps the clock, the reminders and the widget in step with it.
import { useEffect, useState } from 'react';
import { onForeground } from '@/lib/device/foreground';
import { describePage } from '@/lib/device/web-page';
import { istDayNumberAt, MINUTE } from '@/lib/engine';
import { withFastsNamed } from '@/lib/reminders';
import type { SavedReminders } from '@/lib/saved/reminders';
import { redrawWidgets } from '@/lib/widget/home-screen';
import { currentCalendar, useFeed } from './calendar';
import { startClock, stopClock, useClock } from './clock';
import { loadDocuments } from './documents';
import { useFamily } from './family';
import { holdAlarmsAfterDamage } from './reminder-rescue';
import { cancelLaterSync, forgetArmedReminders, resetReminderSync, syncRemindersAfter } from './reminder-sync';
import { lightBells, useReminders } from './reminders';
import { useSettings } from './settings';
import { hideToast } from './toast';
import { currentWords } from './words';

/** Lets the screen paint first, and makes one sync of a burst of changes. */
const SYNC_DELAY = 100;
let syncTimer: ReturnType<typeof setTimeout> | undefined;

function syncSoon(): void {
  syncRemindersAfter(SYNC_DELAY);
  clearTimeout(syncTimer);
  syncTimer = setTimeout(() => {
    const t = currentWords();
    describePage(t.language, t.app.name.join(' '));
    void redrawWidgets(useSettings.getState(), currentCalendar());
  }, SYNC_DELAY);
}

function onChange(): void {
  lightBells();
  syncSoon();
}

function onRemindersChange(reminders: SavedReminders, before: SavedReminders): void {
  if (reminders.choices !== before.choices) lightBells();
  if (reminders.choices !== before.choices || reminders.rung.length < before.rung.length)
    syncRemindersAfter(SYNC_DELAY);
}

function finishMigration(): void {
  const { choices } = useReminders.getState();
  const named = withFastsNamed(choices, currentCalendar());
  if (named !== choices) useReminders.setState({ choices: named });
}

function onTick({ now }: { now: number }, before: { now: number }): void {
  const hasJumped = Math.abs(now - before.now) > MINUTE;
  // iOS counts down to a reminder instead of watching the clock, so a changed clock needs them set afresh.
  if (hasJumped) forgetArmedReminders();
  if (hasJumped || istDayNumberAt(now) !== istDayNumberAt(before.now)) onChange();
}

/** Resolves once the screens have what they need, to a function that stops everything. */
export async function startApp(): Promise<() => void> {
  resetReminderSync();
  const stopSaving = await loadDocuments();
  holdAlarmsAfterDamage();
  finishMigration();
  startClock();
  onChange();

  const stops = [
    stopSaving,
    useSettings.subscribe(onChange),
    useFeed.subscribe((feed, before) => feed.remote !== before.remote && onChange()),
    useFamily.subscribe(onChange),
    useReminders.subscribe(onRemindersChange),
    useClock.subscribe(onTick),
    onForeground(() => {
      startClock();
      syncSoon();
    }),
    () => clearTimeout(syncTimer),
    cancelLaterSync,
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
