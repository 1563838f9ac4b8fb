import type { Day } from '@/lib/engine';
import { daySummary } from '@/lib/i18n';
import { currentLocation } from './settings';
import { shareMessage } from './share';
import { currentWords } from './words';

export const shareDay = (day: Day, _options?: { withClearWindows: boolean }): Promise<void> =>
  shareMessage(daySummary(currentWords(), day, currentLocation()));
