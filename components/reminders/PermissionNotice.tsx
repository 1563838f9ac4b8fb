import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { openSystemSettings } from '@/lib/device/system-settings';
import { allowReminders } from '@/lib/store/reminder-actions';
import { usePermission } from '@/lib/store/reminder-permission';
import { useWords } from '@/lib/store/words';

/** One to a screen, wherever there are bells or toggles. */
export function PermissionNotice(): ReactElement | null {
  const { reminders } = useWords();
  const permission = usePermission((state) => state.permission);
  if (permission === 'lapsed') {
    return <Notice message={reminders.denied} action={{ label: reminders.allow, onPress: allowReminders }} />;
  }
  if (permission !== 'denied') return null;
  return openSystemSettings ? (
    <Notice message={reminders.denied} action={{ label: reminders.enable, onPress: openSystemSettings }} />
  ) : (
    <Notice message={`${reminders.denied} ${reminders.enableInBrowser}`} />
  );
}
