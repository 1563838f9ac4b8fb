import type { ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import { keyTimeNotes } from '@/lib/i18n';
import { type KeyTime, overlapsOfPrescribed } from '@/lib/rules';
import { useLocation } from '@/lib/store/settings';
import { useWords } from '@/lib/store/words';

type Props = { keyTime: KeyTime; dateInView: string; isOnHero?: boolean };

/** What a puja or Paran window lies in that it should not, if anything. */
export function WindowNotes({ keyTime, dateInView, isOnHero }: Props): ReactElement | null {
  const t = useWords();
  const place = useLocation();
  const notes = keyTimeNotes(t, keyTime, overlapsOfPrescribed(keyTime, place), dateInView);
  if (notes.length === 0) return null;
  return (
    <Text size="secondary" tone={isOnHero ? 'on-hero-quiet' : 'active'}>
      {notes.join(' ')}
    </Text>
  );
}
