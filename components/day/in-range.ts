import { attempt, checkDate } from '@/lib/engine';
import { showToast } from '@/lib/store/toast';
import { currentWords } from '@/lib/store/words';

/** Passes on a date that was stepped to or picked. One outside 1900–2100 gets the message that a link to it gets. */
export function goIfInRange(date: string, go: (date: string) => void): void {
  const { problem } = attempt(() => checkDate(date));
  if (problem) showToast(currentWords().app.problems[problem]);
  else go(date);
}
