import { create, type StoreApi } from 'zustand';
import { openDocument, type StorageTrouble, write } from '@/lib/saved/document';
import type { Format } from '@/lib/saved/format';
import { useWords } from './words';

type StorageStatus = {
  /** What the notice on screen is about, by document, until it is closed. */
  untold: Record<string, StorageTrouble>;
};

const useStorageStatus = create<StorageStatus>(() => ({ untold: {} }));

export const dismissStorageTrouble = (): void => useStorageStatus.setState({ untold: {} });

function tell({ name }: Format<unknown>, trouble: StorageTrouble | null): void {
  if (trouble) useStorageStatus.setState(({ untold }) => ({ untold: { ...untold, [name]: trouble } }));
}

/** What to tell the user about stored data, or an empty string. */
export function useStorageNotice(): string {
  const { troubles, toCheck } = useWords().storage;
  const untold = Object.entries(useStorageStatus((status) => status.untold));
  const advice = untold.flatMap(([name, trouble]) => (trouble === 'damaged' && toCheck[name]) || []);
  return [...new Set(untold.map(([, trouble]) => troubles[trouble])), ...advice].join(' ');
}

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

/** Resolves to whether storage took the value. A caller that must know may save first, and then change its store. */
export function save<T>(format: Format<T>, value: T): Promise<boolean> {
  const refuse = (trouble: StorageTrouble | null): false => {
    tell(format, trouble);
    return false;
  };
  const isSaved = isReadOnly(format)
    ? Promise.resolve(refuse(troubleOf(format)))
    : write(format, value).then(
        () => true,
        () => refuse('refused'),
      );
  documents.set(format.name, { trouble: troubleOf(format), latest: { value, isSaved } });
  return isSaved;
}

/** Resolves, once the latest change has reached storage or been refused, to whether storage holds it. */
export const whenSaved = ({ name }: Format<unknown>): Promise<boolean> =>
  documents.get(name)?.latest?.isSaved ?? Promise.resolve(true);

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
  tell(format, trouble);

  return store.subscribe((state, previous) => {
    const part = savedPartOf(state);
    if (part !== savedPartOf(previous) && part !== documents.get(format.name)?.latest?.value) void save(format, part);
  });
}
