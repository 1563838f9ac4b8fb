import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { FILE_TYPES, type PickedText, type TextFile } from './text-file';

/** Hands a file to the system's share sheet. */
export async function sendFile({ name, type, text }: TextFile): Promise<'shared' | 'downloaded'> {
  // The receiving app may read the file after the sheet has closed, so it is erased only before the next one.
  const outbox = new Directory(Paths.cache, 'outbox');
  if (outbox.exists) outbox.delete();
  outbox.create();
  const file = new File(outbox, name);
  file.write(text);
  await shareAsync(file.uri, { mimeType: FILE_TYPES[type].mimeType, UTI: FILE_TYPES[type].uti });
  return 'shared';
}

/** Any file may be picked, since chat apps and drives often lose a file's type. */
export async function pickText(mostBytes: number): Promise<PickedText> {
  const { assets } = await getDocumentAsync();
  if (!assets) return 'cancelled';
  const copy = new File(assets[0].uri);
  try {
    return copy.size > mostBytes ? 'too-large' : { text: await copy.text() };
  } finally {
    copy.delete();
  }
}
