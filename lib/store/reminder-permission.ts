// Whether reminders may ring, and asking for it.
import { create } from 'zustand';
import { scheduler } from '@/lib/device/notifications';
import type { DevicePermission } from '@/lib/device/reminder-scheduler';
import { isAnySwitchOn } from '@/lib/reminders';
import { useReminders } from './reminders';
import { useSettings } from './settings';
import { showToast } from './toast';
import { currentWords } from './words';

/** "lapsed" means that reminders are set, but the system has forgotten its answer, as on a new phone. */
export type Permission = 'granted' | 'denied' | 'undetermined' | 'lapsed';

export const usePermission = create<{ permission: Permission }>(() => ({ permission: 'undetermined' }));

function note(status: DevicePermission): Permission {
  const { choices, hasAskedPermission } = useReminders.getState();
  const isAnySet = isAnySwitchOn(useSettings.getState().reminderPrefs) || choices.some(({ on }) => on);
  const ifOff = hasAskedPermission || isAnySet ? 'denied' : 'undetermined';
  const permission = status === 'off' ? ifOff : status === 'undetermined' && isAnySet ? 'lapsed' : status;
  usePermission.setState({ permission });
  return permission;
}

export async function readPermission(): Promise<Permission> {
  await scheduler.prepare(currentWords().reminders.title);
  return note(await scheduler.permissionStatus());
}

async function ask(): Promise<boolean> {
  const { reminders } = currentWords();
  try {
    let permission = await readPermission();
    if (permission === 'undetermined' || permission === 'lapsed') {
      const answer = await scheduler.requestPermission();
      useReminders.setState({ hasAskedPermission: true });
      permission = note(answer);
    }
    if (permission !== 'granted') showToast(reminders.denied);
    return permission === 'granted';
  } catch {
    showToast(reminders.outcomes.failed);
    return false;
  }
}

let asking: Promise<boolean> | undefined;

/** Prompts if it can, and says so if the answer is no. A double tap shares one prompt. */
export const ensurePermission = (): Promise<boolean> => (asking ??= ask().finally(() => (asking = undefined)));
