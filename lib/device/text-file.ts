/** `uti` is iOS's name for the file's type. */
export type TextFile = { name: string; text: string; mimeType: string; uti: string };

export type PickedText = { text: string } | 'cancelled' | 'too-large';
