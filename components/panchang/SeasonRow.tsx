import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { ScrollView } from 'react-native';
import { goIfInRange } from '@/components/day/in-range';
import { Sheet } from '@/components/frame/Sheet';
import { LinkRow } from '@/components/ui/LinkRow';
import { Text } from '@/components/ui/Text';
import { dateAndTime, longDate, seasonEnd } from '@/lib/i18n';
import type { Season } from '@/lib/rules';
import { useWords } from '@/lib/store/words';

/** It opens the season's meaning, with links to the Panchang of its first and last day. */
export function SeasonRow({ season }: { season: Season }): ReactElement {
  const t = useWords();
  const [isOpen, setIsOpen] = useState(false);
  const [name, meaning] = t.seasons[season.kind];

  const linkTo = (title: string, date: string, instant: number): ReactElement => (
    <LinkRow
      title={title}
      // Kharmas turns at a sankranti, and the others with the day.
      details={[season.kind === 'kharmas' ? dateAndTime(t, instant) : longDate(t, date)]}
      onPress={() => {
        setIsOpen(false);
        goIfInRange(date, () => router.setParams({ date }));
      }}
    />
  );

  return (
    <>
      <LinkRow title={name} details={[seasonEnd(t, season)]} onPress={() => setIsOpen(true)} />
      <Sheet title={name} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <ScrollView>
          <Text className="p-4">{meaning}</Text>
          {linkTo(t.panchang.seasonBegins, season.firstDate, season.start)}
          {linkTo(t.panchang.seasonEnds, season.lastDate, season.end)}
        </ScrollView>
      </Sheet>
    </>
  );
}
