import { shareText } from '@/lib/device/share';
import type { Day } from '@/lib/engine';
import { daySummary } from '@/lib/i18n';
import { currentLocation, currentWords } from './settings';
import { showToast } from './toast';

export async function shareDay(day: Day): Promise<void> {
  const t = currentWords();
  try {
    if ((await shareText(daySummary(t, day, currentLocation()))) === 'copied') showToast(t.muhurat.share.copied);
  } catch {
    showToast(t.muhurat.share.failed);
  }
}
