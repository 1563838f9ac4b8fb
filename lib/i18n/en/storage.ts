import type { FeedProblem } from '@/lib/feed';

const entries = (count: number): string => `${count} ${count === 1 ? 'entry' : 'entries'}`;

export const refresh = {
  action: 'Refresh festival calendar',
  busy: 'Refreshing…',
  never: 'Not refreshed yet. Festivals are calculated on the phone even without it.',
  last: (when: string): string => `Last refreshed: ${when}`,
  done: 'Calendar refreshed.',
  skipped: (count: number): string => `Skipped ${entries(count)} that could not be read.`,
  ambiguous: (count: number): string => `In ${entries(count)}, the day and month could be either way round.`,
  problems: {
    offline: 'Offline – showing saved calendar.',
    'not-a-calendar': 'The reply was not a calendar; your Wi-Fi may need a login. Showing saved calendar.',
    'cut-off': 'The reply was cut off or damaged. Showing saved calendar.',
    'nothing-usable': 'The reply held no usable festival. Showing saved calendar.',
    'too-large': 'The reply was over 1 MB. Showing saved calendar.',
    'too-many': 'The reply had over 5,000 entries. Showing saved calendar.',
  } satisfies Record<FeedProblem, string>,
  timeNotSaved: 'The new entries were saved, but the time of this refresh was not.',
  notSaved: 'The new calendar could not be saved on this phone. Showing saved calendar.',
};

export const storage = {
  troubles: {
    damaged: 'Some saved data was damaged. All that was sound has been kept.',
    'unknown-tradition':
      'Your saved tradition was not recognised, so both the Smarta and Vaishnava days are shown. Choose it again in Settings.',
    newer: 'Your data was saved by a newer version of this app. It is untouched; update the app to save changes.',
    unreadable: 'Saved data could not be read. It is untouched, and changes will not be saved. Restart the app.',
    refused: 'Your last change could not be saved, and will be lost when the app closes. Free some storage space.',
  },
  /** What to do after damage, by the name of the document. */
  toCheck: {
    settings: 'Please check your city, tradition and reminder switches.',
    reminders: 'Please check your reminders.',
    family: 'Please check your family days, or restore them from a copy.',
    observances: 'Refresh the festival calendar in Settings.',
  } as Partial<Record<string, string>>,
};

const familyDays = (count: number): string => `${count} family ${count === 1 ? 'day' : 'days'}`;

export const files = {
  downloaded: (name: string): string => `Downloaded ${name}.`,
  notSent: 'The file could not be made. Free some storage space and try again.',
  copy: {
    why: 'Family days are kept only on this phone. Save a copy somewhere safe, to restore on a new one.',
    whyRestore: 'Saved a copy on another phone? Restore it here.',
    save: 'Save a copy',
    restore: 'Restore',
    restored: (added: number, known: number): string =>
      `Restored ${familyDays(added)}.${known > 0 ? ` ${known} ${known === 1 ? 'was' : 'were'} already here.` : ''}`,
    nothingNew: 'That copy holds nothing that is not already here.',
    tooMany: (total: number, most: number): string => `That would make ${familyDays(total)}, and the limit is ${most}.`,
    problems: {
      damaged: 'That copy is damaged or incomplete.',
      newer: 'That copy was saved by a newer version of this app. Update the app to restore it.',
      'other-kind': 'That file is not a copy of family days from this app.',
      encoding: 'That copy was saved again in another text encoding. Save it as UTF-8.',
      'too-large': 'That file is over 1 MB, so it is not a copy of family days.',
      unreadable: 'That file could not be opened.',
      'not-saved': 'The family days could not be saved on this phone.',
    },
    unchanged: 'Nothing was changed.',
  },
  calendar: {
    add: 'Add to my calendar',
    addYear: 'Add a year to my calendar',
    yearHolds: 'One file with the next 12 months of your vrats, festivals and family days, and their times.',
    busy: 'Making the file…',
    openIt: 'To add it, open the file with your calendar app.',
    timesFor: (place: string): string => `Worked out for ${place} by Panchang Muhurat. Times in this note are in IST.`,
  },
};
