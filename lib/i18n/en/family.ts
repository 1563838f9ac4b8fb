import type { FamilyKind } from '@/lib/rules';

export const family = {
  title: 'Family days',
  type: 'Family',
  kinds: { shraddh: 'Shraddh', birthday: 'Birthday', anniversary: 'Anniversary' } satisfies Record<FamilyKind, string>,
  pitruPakshaShraddh: 'Pitru Paksha shraddh',
  aparahna: 'Aparahna',
  deleted: (name: string): string => `Deleted: ${name}`,
  full: (most: number): string => `You can keep up to ${most} family days. Delete one to add another.`,
};
