import type { ReactElement } from 'react';
import { Chip } from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';
import type { Quality } from '@/lib/rules';
import { useWords } from '@/lib/store/words';

/** Our green and red are equally bright, so a chip always has a word and an icon. */
const ICONS: Record<Quality, IconName> = { shubh: 'checkmark', ashubh: 'close', neutral: 'remove' };

export function QualityChip({ quality, isOnHero }: { quality: Quality; isOnHero?: boolean }): ReactElement {
  const t = useWords();
  return <Chip label={t.muhurat.qualities[quality]} icon={ICONS[quality]} tone={isOnHero ? 'on-hero' : quality} />;
}
