import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { bellRefOf, type BellTarget } from '@/lib/reminders';
import { setReminder } from '@/lib/store/reminder-actions';
import { useIsDenied, useIsReminderOn } from '@/lib/store/reminders';
import { useLocation } from '@/lib/store/settings';
import { useWords } from '@/lib/store/words';

type Props = { target?: BellTarget; refId?: string; subject: string; isOnHero?: boolean };

export function Bell({ target, refId, subject, isOnHero }: Props): ReactElement {
  const t = useWords();
  const place = useLocation();
  const ref = { type: 'muhurat', refId: target ? bellRefOf(target, place) : (refId ?? '') } as const;
  const isOn = useIsReminderOn(ref);
  return (
    <IconButton
      role="switch"
      aria-checked={isOn}
      label={t.reminders.remindMeOf(subject)}
      icon={isOn ? 'notifications' : 'notifications-outline'}
      color={isOnHero ? 'on-hero' : isOn ? 'active' : 'quiet'}
      disabled={useIsDenied()}
      onPress={() => setReminder(ref, !isOn)}
    />
  );
}
