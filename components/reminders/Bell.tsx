import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { type BellTarget, momentOf } from '@/lib/reminders';
import { useHasPassed } from '@/lib/store/clock';
import { setBell } from '@/lib/store/reminder-actions';
import { usePermission } from '@/lib/store/reminder-permission';
import { useLitBells } from '@/lib/store/reminders';
import { useWords } from '@/lib/store/words';

type ButtonProps = { moment: number; subject: string; isOnHero?: boolean; onChange: (on: boolean) => void };

/** It is lit by any bell that is set for its moment, and only if that will ring. It goes once the moment has passed. */
export function BellButton({ moment, subject, isOnHero, onChange }: ButtonProps): ReactElement | null {
  const t = useWords();
  const permission = usePermission((state) => state.permission);
  const isOn = useLitBells(({ bells }) => bells.has(moment)) && permission === 'granted';
  if (useHasPassed(moment)) return null;
  return (
    <IconButton
      role="switch"
      aria-checked={isOn}
      label={t.reminders.remindMeOf(subject)}
      icon={isOn ? 'notifications' : 'notifications-outline'}
      color={isOnHero ? 'on-hero' : isOn ? 'active' : 'quiet'}
      disabled={permission === 'denied'}
      onPress={() => onChange(!isOn)}
    />
  );
}

type Props = { target: BellTarget; subject: string; isOnHero?: boolean };

export function Bell({ target, subject, isOnHero }: Props): ReactElement {
  return (
    <BellButton
      moment={momentOf(target)}
      subject={subject}
      isOnHero={isOnHero}
      onChange={(on) => setBell(target, on)}
    />
  );
}
