import type { ReactElement } from 'react';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { dateAndTime, observanceName } from '@/lib/i18n';
import {
  type Candidate,
  isWanted,
  type ReminderSettings,
  ringTimesOf,
  type ToggleKind,
  togglesOf,
} from '@/lib/reminders';
import type { Fast, Occurrence } from '@/lib/rules';
import { useClock, useToday } from '@/lib/store/clock';
import { setReminder } from '@/lib/store/reminder-actions';
import { usePermission } from '@/lib/store/reminder-permission';
import { useHasRung, useReminderSettings } from '@/lib/store/reminders';
import { useWords } from '@/lib/store/words';

type ToggleProps = {
  candidate: Candidate;
  settings: ReminderSettings;
  subject: string;
  title?: string;
  kind: ToggleKind;
};

function Toggle({ candidate, settings, subject, title, kind }: ToggleProps): ReactElement | null {
  const t = useWords();
  const today = useToday();
  const permission = usePermission((state) => state.permission);
  const times = ringTimesOf(candidate, settings);
  const ringsAt = useClock(({ now }) => times.find((time) => time > now));
  const hasRung = useHasRung(candidate, settings);
  if (ringsAt === undefined || hasRung) return null;

  const { when } = t.reminders;
  const isShraddh = 'occurrence' in candidate && candidate.occurrence.family?.day.kind === 'shraddh';
  const onTheEve = ringsAt !== times[0] ? when.late : isShraddh ? when.weekAndDayBefore : when.dayBefore;
  return (
    <SwitchRow
      title={title ? t.reminders.remindMeOf(title) : t.reminders.remindMe}
      hint={`${kind === 'eve' ? onTheEve : when[kind]}\n${dateAndTime(t, ringsAt, today)}`}
      label={t.reminders.remindMeOf(subject)}
      value={isWanted(candidate, settings) && permission === 'granted'}
      disabled={permission === 'denied'}
      onChange={(on) => setReminder(candidate, on)}
    />
  );
}

type Props = { occurrence: Occurrence; subject: string; of: ToggleKind; fast?: Fast };

/** A toggle for one reminder, or for each fast of an Ekadashi with two. It goes once it has rung or is too late. */
export function RemindMe({ occurrence, subject, of, fast }: Props): ReactElement {
  const t = useWords();
  const settings = useReminderSettings();
  const candidates = togglesOf(of, occurrence, fast, settings);
  return (
    <>
      {candidates.map((candidate) => {
        const name =
          candidates.length > 1 && 'occurrence' in candidate ? observanceName(t, candidate.occurrence) : undefined;
        return (
          <Toggle
            key={candidate.refId}
            candidate={candidate}
            settings={settings}
            subject={name ?? subject}
            title={name}
            kind={of}
          />
        );
      })}
    </>
  );
}
