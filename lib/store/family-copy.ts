import { pickText, sendFile } from '@/lib/device/files';
import { istDateAt } from '@/lib/engine';
import { familyCopyOf, missingDays, MOST_COPY_BYTES, readFamilyCopy } from '@/lib/files/family-copy';
import { MOST_FAMILY_DAYS } from '@/lib/rules';
import { FAMILY } from '@/lib/saved/family';
import { useFamily } from './family';
import { save } from './persistence';
import { showToast } from './toast';
import { currentWords } from './words';

/** Resolves to what went wrong, if anything did. */
export async function saveFamilyCopy(): Promise<string | null> {
  const { files } = currentWords();
  const name = `family-days-${istDateAt(Date.now())}.json`;
  try {
    const result = await sendFile({ name, type: 'json', text: familyCopyOf(useFamily.getState().days) });
    // A share sheet does not say whether the file was kept, so nothing is claimed for it.
    if (result === 'downloaded') showToast(files.downloaded(name));
    return null;
  } catch {
    return files.notSent;
  }
}

/** Resolves to why the file was refused, if it was. */
export async function restoreFamilyCopy(): Promise<string | null> {
  const { copy: words } = currentWords().files;
  const refusal = (cause: string): string => `${cause} ${words.unchanged}`;

  const picked = await pickText(MOST_COPY_BYTES).catch(() => 'unreadable' as const);
  if (picked === 'cancelled') return null;
  const copy = typeof picked === 'string' ? picked : readFamilyCopy(picked.text);
  if (typeof copy === 'string') return refusal(words.problems[copy]);

  const kept = useFamily.getState().days;
  const added = missingDays(kept, copy);
  if (added.length > 0) {
    const days = [...kept, ...added];
    if (days.length > MOST_FAMILY_DAYS) return refusal(words.tooMany(days.length, MOST_FAMILY_DAYS));
    if (!(await save(FAMILY, days))) return refusal(words.problems['not-saved']);
    useFamily.setState({ days });
  }
  showToast(added.length > 0 ? words.restored(added.length, copy.length - added.length) : words.nothingNew);
  return null;
}
