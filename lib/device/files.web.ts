import { getDocumentAsync } from 'expo-document-picker';
import { FILE_TYPES, type PickedText, type TextFile } from './text-file';

const DOUBLE_CLICK_TIME = 400;

/** A browser downloads the file. It settles late enough that a double click finds the button busy. */
export async function sendFile({ name, type, text }: TextFile): Promise<'shared' | 'downloaded'> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: FILE_TYPES[type].mimeType }));
  link.download = name;
  link.click();
  await new Promise((resolve) => setTimeout(resolve, DOUBLE_CLICK_TIME));
  return 'downloaded';
}

export async function pickText(mostBytes: number): Promise<PickedText> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0].file;
  if (!file) return 'cancelled';
  return file.size > mostBytes ? 'too-large' : { text: await file.text() };
}
