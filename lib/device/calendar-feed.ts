import { SECOND } from '@/lib/engine';
import { feedEntriesOf, type FeedEntry, FeedError } from '@/lib/feed';

const DEFAULT_ADDRESS = 'https://jayantur13.github.io/calendar-bharat/calendar/{year}.json';
const TIME_LIMIT = 10 * SECOND;
const MOST_BYTES = 1024 * 1024;

async function download(url: string, signal: AbortSignal): Promise<string> {
  const response = await fetch(url, { signal, credentials: 'omit', referrerPolicy: 'no-referrer' });
  if (!response.ok) throw new FeedError('offline');
  const reader = response.body?.getReader();
  const decoder = new TextDecoder();
  let text = '';
  let bytes = 0;
  // Read in pieces, so that an endless reply is refused at the limit.
  for (let piece = await reader?.read(); piece && !piece.done; piece = await reader?.read()) {
    bytes += piece.value.length;
    if (bytes > MOST_BYTES) throw new FeedError('too-large');
    text += decoder.decode(piece.value, { stream: true });
  }
  return text;
}

/** The app's only request: one GET, which carries nothing about the user. Throws a FeedError. */
export async function fetchCalendar(year: number): Promise<FeedEntry[]> {
  const address = process.env.EXPO_PUBLIC_CALENDAR_URL || DEFAULT_ADDRESS;
  const request = new AbortController();
  const timer = setTimeout(() => request.abort(), TIME_LIMIT);
  try {
    return feedEntriesOf(await download(address.replace(/\{year\}/g, String(year)), request.signal));
  } catch (error) {
    request.abort();
    throw error instanceof FeedError ? error : new FeedError('offline');
  } finally {
    clearTimeout(timer);
  }
}
