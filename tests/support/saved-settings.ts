/** The stored settings of a user who has finished first run in New Delhi. */
export function savedSettings(changes: Record<string, unknown> = {}, typesOn: string[] = ['muhurat']): string {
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
  };
  return JSON.stringify({ version: 1, data });
}
