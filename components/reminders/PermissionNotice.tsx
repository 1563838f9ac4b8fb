import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { openSystemSettings } from '@/lib/device/system-settings';
import { useIsDenied } from '@/lib/store/reminders';
import { useWords } from '@/lib/store/words';

/** One to a screen, wherever there are bells or toggles. */
export function PermissionNotice(): ReactElement | null {
  const { reminders } = useWords();
  if (!useIsDenied()) return null;
  return openSystemSettings ? (
    <Notice message={reminders.denied} action={{ label: reminders.enable, onPress: openSystemSettings }} />
  ) : (
    <Notice message={`${reminders.denied} ${reminders.enableInBrowser}`} />
  );
}
