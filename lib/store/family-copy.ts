import { pickText, sendFile } from '@/lib/device/files';
import { istDateAt } from '@/lib/engine';
import { familyCopyOf, missingDays, MOST_COPY_BYTES, readFamilyCopy } from '@/lib/files/family-copy';
import { MOST_FAMILY_DAYS } from '@/lib/rules';
import { FAMILY } from '@/lib/saved/family';
import { useFamily } from './family';
import { save } from './persistence';
import { currentWords } from './words';

/** What the user is told. It is null when they backed out, or when only the system knows how it ended. */
export type Outcome = { message: string; isProblem: boolean } | null;

export async function saveFamilyCopy(): Promise<Outcome> {
  const { files } = currentWords();
  const name = `family-days-${istDateAt(Date.now())}.json`;
  try {
    const result = await sendFile({ name, type: 'json', text: familyCopyOf(useFamily.getState().days) });
    return result === 'downloaded' ? { message: files.downloaded(name), isProblem: false } : null;
  } catch {
    return { message: files.notSent, isProblem: true };
  }
}

export async function restoreFamilyCopy(): Promise<Outcome> {
  const { copy: words } = currentWords().files;
  const refusal = (cause: string): Outcome => ({ message: `${cause} ${words.unchanged}`, isProblem: true });

  const picked = await pickText(MOST_COPY_BYTES).catch(() => 'unreadable' as const);
  if (picked === 'cancelled') return null;
  const copy = typeof picked === 'string' ? picked : readFamilyCopy(picked.text);
  if (typeof copy === 'string') return refusal(words.problems[copy]);

  const kept = useFamily.getState().days;
  const added = missingDays(kept, copy);
  if (added.length === 0) return { message: words.nothingNew, isProblem: false };
  const days = [...kept, ...added];
  if (days.length > MOST_FAMILY_DAYS) return refusal(words.tooMany(days.length, MOST_FAMILY_DAYS));
  if (!(await save(FAMILY, days))) return refusal(words.problems['not-saved']);
  useFamily.setState({ days });
  return { message: words.restored(added.length, copy.length - added.length), isProblem: false };
}
