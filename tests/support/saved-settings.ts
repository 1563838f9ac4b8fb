const HOUSEHOLD = {
  tradition: null,
  months: null,
  vratsKept: ['ekadashi', 'pradosh', 'sankashti', 'masik-shivaratri', 'purnima', 'amavasya'],
  avoids: ['yamaganda', 'gulika'],
  countsChalAsGood: false,
};

type Changes = Record<string, unknown> & { household?: Record<string, unknown> };

/** The stored settings of a user who has finished first run in New Delhi. `household` may name only what differs. */
export function savedSettings(changes: Changes = {}, typesOn: string[] = ['muhurat']): string {
  const types = ['dailyPanchang', 'tomorrow', 'vrat', 'paran', 'muhurat', 'festival'];
  const data = {
    language: 'en',
    locationId: 'new-delhi',
    gpsLocation: null,
    hasChosenPlace: true,
    reminderPrefs: Object.fromEntries(types.map((type) => [type, { enabled: typesOn.includes(type), time: '06:00' }])),
    bellLeadMinutes: 0,
    lastCalendarRefresh: null,
    ...changes,
    household: { ...HOUSEHOLD, ...changes.household },
  };
  return JSON.stringify({ version: 2, data });
}

/** The stored family days. Each entry needs only what differs from a shraddh on Phalgun Shukla 6. */
export function savedFamily(entries: Record<string, unknown>[]): string {
  const data = entries.map((entry, i) => ({
    id: `00000000-0000-4000-8000-${String(i + 1).padStart(12, '0')}`,
    name: 'Pitaji',
    kind: 'shraddh',
    month: 12,
    adhik: false,
    tithi: 6,
    origin: null,
    ...entry,
  }));
  return JSON.stringify({ version: 1, data });
}
