import { create, type StoreApi } from 'zustand';
import { openDocument, type StorageTrouble, write } from '@/lib/saved/document';
import type { Format } from '@/lib/saved/format';

type StorageStatus = {
  /** What the notice on screen is about, until it is closed. */
  trouble: StorageTrouble | null;
  isReadOnly: boolean;
};

export const useStorageStatus = create<StorageStatus>(() => ({ trouble: null, isReadOnly: false }));

export const dismissStorageTrouble = (): void => useStorageStatus.setState({ trouble: null });

type OpenDocument = {
  trouble: StorageTrouble | null;
  /** The latest value handed to storage, and whether storage took it. */
  latest?: { value: unknown; isSaved: Promise<boolean> };
};

const documents = new Map<string, OpenDocument>();

/** What was wrong with this document when the app opened it. */
export const troubleOf = ({ name }: Format<unknown>): StorageTrouble | null => documents.get(name)?.trouble ?? null;

/** Writing would destroy something that we could not read. */
export const isReadOnly = (format: Format<unknown>): boolean =>
  troubleOf(format) === 'newer' || troubleOf(format) === 'unreadable';

/**
 * Resolves to whether storage holds the value. A value is written once however often it is given, so a caller may
 * save before it changes a store, or wait for the save that the change began.
 */
export function save<T>(format: Format<T>, value: T): Promise<boolean> {
  const document = documents.get(format.name);
  if (!document) return Promise.resolve(false);
  if (document.latest?.value === value) return document.latest.isSaved;

  const refuse = (trouble: StorageTrouble | null): false => {
    useStorageStatus.setState({ trouble });
    if (document.latest?.value === value) document.latest = undefined;
    return false;
  };
  if (isReadOnly(format)) return Promise.resolve(refuse(document.trouble));
  const isSaved = write(format, value).then(
    () => true,
    () => refuse('refused'),
  );
  document.latest = { value, isSaved };
  return isSaved;
}

/** Fills a store from its document, then saves each change. Resolves to a function that stops saving. */
export async function persist<State, Saved>(
  store: StoreApi<State>,
  format: Format<Saved>,
  savedPartOf: (state: State) => Saved,
  stateOf: (saved: Saved) => Partial<State>,
): Promise<() => void> {
  const { value, trouble } = await openDocument(format);
  documents.set(format.name, { trouble });
  store.setState(stateOf(value));
  if (trouble) useStorageStatus.setState({ trouble });
  if (isReadOnly(format)) useStorageStatus.setState({ isReadOnly: true });

  return store.subscribe((state, previous) => {
    if (savedPartOf(state) !== savedPartOf(previous)) void save(format, savedPartOf(state));
  });
}
