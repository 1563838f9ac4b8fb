export const widget = {
  setUp: 'Open Panchang Muhurat to choose your city.',
  more: (count: number): string => `${count} more`,
  updated: (when: string): string => `Updated ${when}`,
};
