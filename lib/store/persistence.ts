import { create, type StoreApi } from 'zustand';
import { openDocument, type StorageTrouble } from '@/lib/saved/document';
import type { Format } from '@/lib/saved/format';

type StorageStatus = { trouble: StorageTrouble | null; isReadOnly: boolean };

export const useStorageStatus = create<StorageStatus>(() => ({ trouble: null, isReadOnly: false }));

export const dismissStorageTrouble = (): void => useStorageStatus.setState({ trouble: null });

/** Fills a store from its document, then saves each change. Resolves to a function that stops saving. */
export async function persist<State, Saved>(
  store: StoreApi<State>,
  format: Format<Saved>,
  savedPartOf: (state: State) => Saved,
  stateOf: (saved: Saved) => Partial<State>,
): Promise<() => void> {
  const { value, trouble, save } = await openDocument(format);
  store.setState(stateOf(value));
  if (trouble) useStorageStatus.setState({ trouble });
  if (!save) useStorageStatus.setState({ isReadOnly: true });

  return store.subscribe((state, previous) => {
    if (savedPartOf(state) === savedPartOf(previous)) return;
    if (!save) return useStorageStatus.setState({ trouble });
    save(savedPartOf(state)).catch(() => useStorageStatus.setState({ trouble: 'refused' }));
  });
}
