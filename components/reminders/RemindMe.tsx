import type { ReactElement } from 'react';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { Candidate } from '@/lib/reminders';
import { setReminder } from '@/lib/store/reminder-actions';
import { useCanStillRing, useIsDenied, useIsReminderOn } from '@/lib/store/reminders';
import { useWords } from '@/lib/store/words';

type Props = { candidate: Candidate; subject: string; hint: string };

/** A toggle for a single reminder. It goes once it is too late to ring. */
export function RemindMe({ candidate, subject, hint }: Props): ReactElement | null {
  const t = useWords();
  const isOn = useIsReminderOn(candidate);
  const isDenied = useIsDenied();
  if (!useCanStillRing(candidate)) return null;
  return (
    <SwitchRow
      title={t.reminders.remindMe}
      hint={hint}
      label={t.reminders.remindMeOf(subject)}
      value={isOn}
      disabled={isDenied}
      onChange={(on) => setReminder(candidate, on)}
    />
  );
}
