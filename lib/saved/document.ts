import { readText, removeText, storedNames, writeText } from '@/lib/device/storage';
import { decode, encode, type Decoded, type Format } from './format';

export type StorageTrouble = NonNullable<Decoded<unknown>['trouble']> | 'unreadable' | 'refused';

export type SavedDocument<T> = { value: T; trouble: StorageTrouble | null };

/** For readers that must change nothing, such as the widget. */
export const peek = async <T>(format: Format<T>): Promise<T> => decode(format, await readText(format.name)).value;

export const write = <T>(format: Format<T>, value: T): Promise<void> => writeText(format.name, encode(format, value));

const DAMAGED = '/damaged/';

/** A damaged document is copied aside, then written again with what was sound in it. */
export async function openDocument<T>(format: Format<T>): Promise<SavedDocument<T>> {
  const text = await readText(format.name).catch(() => undefined);
  if (text === undefined) return { value: format.empty(), trouble: 'unreadable' };

  const { value, trouble } = decode(format, text);
  if (trouble && trouble !== 'newer') {
    try {
      await writeText(format.name + DAMAGED + new Date().toISOString(), text ?? '');
      await write(format, value);
    } catch {
      return { value, trouble: 'unreadable' };
    }
  }
  return { value, trouble };
}

/** Erases those copies of damaged documents whose text passes the test. */
export async function eraseCopies(isUnwanted: (text: string) => boolean): Promise<void> {
  for (const name of await storedNames()) {
    if (name.includes(DAMAGED) && isUnwanted((await readText(name)) ?? '')) await removeText(name);
  }
}
