/** `uti` is iOS's name for the type. */
export const FILE_TYPES = {
  json: { mimeType: 'application/json', uti: 'public.json' },
  ics: { mimeType: 'text/calendar', uti: 'com.apple.ical.ics' },
};

export type TextFile = { name: string; type: keyof typeof FILE_TYPES; text: string };

export type PickedText = { text: string } | 'cancelled' | 'too-large';
