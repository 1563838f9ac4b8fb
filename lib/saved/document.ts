import { readText, writeText } from '@/lib/device/storage';
import { decode, encode, type Format } from './format';

export type StorageTrouble = 'damaged' | 'newer' | 'unreadable' | 'refused';

export type SavedDocument<T> = { value: T; trouble: StorageTrouble | null };

/** For readers that must change nothing, such as the widget. */
export const peek = async <T>(format: Format<T>): Promise<T> => decode(format, await readText(format.name)).value;

export const write = <T>(format: Format<T>, value: T): Promise<void> => writeText(format.name, encode(format, value));

export async function openDocument<T>(format: Format<T>): Promise<SavedDocument<T>> {
  const text = await readText(format.name).catch(() => undefined);
  if (text === undefined) return { value: format.empty(), trouble: 'unreadable' };

  const { value, trouble } = decode(format, text);
  if (trouble === 'damaged') {
    try {
      await writeText(`${format.name}/damaged/${new Date().toISOString()}`, text ?? '');
      await write(format, value);
    } catch {
      return { value, trouble: 'unreadable' };
    }
  }
  return { value, trouble };
}
