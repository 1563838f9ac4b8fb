import { observancesBetween } from '@/lib/calendar';
import { sendFile } from '@/lib/device/files';
import { provideGlobalCrypto } from '@/lib/device/global-crypto';
import { addDays, istDateAt, LAST_DATE } from '@/lib/engine';
import { calendarFileOf } from '@/lib/files/calendar-file';
import { isFollowed, type Occurrence } from '@/lib/rules';
import { currentCalendar } from './calendar';
import { currentHousehold } from './household';
import { currentLocation } from './settings';
import { showToast } from './toast';
import { currentWords } from './words';

const DAYS_IN_YEAR = 365;

/** Lets the button say that it is busy before the work begins. */
const afterDrawing = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

async function send(name: string, occurrencesOf: () => Occurrence[]): Promise<void> {
  const t = currentWords();
  await afterDrawing();
  try {
    provideGlobalCrypto();
    const text = calendarFileOf(t, occurrencesOf(), currentLocation(), Date.now());
    const isDownloaded = (await sendFile({ name, type: 'ics', text })) === 'downloaded';
    showToast(isDownloaded ? `${t.files.downloaded(name)} ${t.files.calendar.openIt}` : t.files.calendar.openIt);
  } catch {
    showToast(t.files.notSent);
  }
}

/** The file's name holds no text from the user or the feed. */
export const exportObservance = (occurrence: Occurrence): Promise<void> =>
  send(`${occurrence.key ?? occurrence.type}-${occurrence.date}.ics`, () => [occurrence]);

/** A year from today of the vrats that the household keeps, festivals, eclipses and family days. */
export function exportYear(): Promise<void> {
  const from = istDateAt(Date.now());
  const to = addDays(from, DAYS_IN_YEAR);
  return send(`panchang-year-from-${from}.ics`, () =>
    observancesBetween({ from, to: to < LAST_DATE ? to : LAST_DATE }, currentCalendar()).filter((occurrence) =>
      isFollowed(occurrence, currentHousehold()),
    ),
  );
}
