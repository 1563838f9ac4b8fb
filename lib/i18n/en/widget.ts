export const widget = {
  setUp: 'Open Panchang Muhurat to choose your city.',
  updated: (when: string): string => `Updated ${when}`,
};
