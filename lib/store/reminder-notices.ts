// Puts planned reminders into words, as the notices that a scheduler takes.
import { attempt, istDateAt, MINUTE, type Place } from '@/lib/engine';
import { wellFormed } from '@/lib/feed';
import { callText, type ReminderText, reminderText } from '@/lib/i18n';
import {
  type Bell,
  type CallToOpen,
  type Candidate,
  contentOf,
  type PlannedReminder,
  reminderKey,
  type ReminderNotice,
} from '@/lib/reminders';
import { clearWindowRoute, muhuratRoute, observanceRoute, panchangRoute, type Route } from './routes';
import { currentWords } from './words';

export type WantedNotice = ReminderNotice & { marks: string[] };

export const CALL_ID = 'call-to-open';

function bellRoute(bell: Bell): Route {
  if (bell.kind === 'puja') return observanceRoute(bell.occurrence);
  if (bell.kind === 'clear') return clearWindowRoute(bell.date, bell.moment + MINUTE);
  return bell.kind === 'row' ? muhuratRoute(bell.date) : panchangRoute(bell.date);
}

export function reminderRoute(candidate: Candidate): Route {
  if (candidate.type === 'muhurat') return bellRoute(candidate.bell);
  if (!('occurrence' in candidate)) return panchangRoute(candidate.refId);
  return observanceRoute({ ...candidate.occurrence, id: wellFormed(candidate.occurrence.id) });
}

export const notificationIdOf = (candidate: Candidate): string => wellFormed(reminderKey(candidate));

const worded = ({ title, facts }: ReminderText, lastLine?: string): Pick<ReminderNotice, 'title' | 'body'> => ({
  title: wellFormed(title),
  body: wellFormed(facts.join(' · ') + (lastLine ? `\n${lastLine}` : '')),
});

/** Undefined for a day that has no sunrise at the place. */
export function noticeOf(planned: PlannedReminder, place: Place): WantedNotice | undefined {
  const t = currentWords();
  const content = attempt(() => contentOf(planned, place)).value;
  const { type, refId, marks } = planned;
  return (
    content && {
      id: notificationIdOf(planned),
      type,
      refId,
      marks,
      fireAt: new Date(planned.fireAt).toISOString(),
      route: reminderRoute(planned),
      ...worded(reminderText(t, content), planned.asksToOpen ? t.reminders.keepOpening : undefined),
    }
  );
}

export const callNoticeOf = (call: CallToOpen): WantedNotice => ({
  id: CALL_ID,
  type: call.waiting?.type ?? 'festival',
  refId: istDateAt(call.fireAt),
  marks: [],
  fireAt: new Date(call.fireAt).toISOString(),
  route: '/',
  ...worded(callText(currentWords(), call)),
});
