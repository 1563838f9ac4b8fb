import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PlacePage } from '@/components/day/PlacePage';
import { goBack } from '@/components/frame/navigation';
import { PermissionNotice } from '@/components/reminders/PermissionNotice';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { rangeOfMonth } from '@/lib/calendar/months';
import { shortlistText } from '@/lib/i18n';
import { OCCASIONS, shortlistOf } from '@/lib/rules';
import { useToday } from '@/lib/store/clock';
import { shareMessage } from '@/lib/store/share';
import { useWords } from '@/lib/store/words';
import { EmptyMonth } from './EmptyMonth';
import { FoundDayCard } from './FoundDayCard';
import { readMonth, readOccasion, readYes } from './read-link';
import { OccasionChoice, SearchControls, showMonth } from './SearchControls';
import { type Question, useDaySearch } from './use-day-search';

function Shortlist({ question, month }: { question: Question; month: string }): ReactElement {
  const t = useWords();
  const search = useDaySearch(question, month);
  const shortlist = shortlistOf(rangeOfMonth(month), search);
  const share = (): void => void shareMessage(shortlistText(t, month, search, shortlist));
  return (
    <PlacePage title={t.occasions.title} onBack={goBack} onShare={share}>
      <SearchControls question={question} month={month} />
      <Text size="secondary" tone="quiet" className="px-1">
        {t.occasions.noHoroscope}
      </Text>
      <PermissionNotice />
      {shortlist.days.map((found) => (
        <FoundDayCard key={found.date} found={found} />
      ))}
      {shortlist.none && <EmptyMonth {...shortlist.none} occasion={question.occasion} />}
    </PlacePage>
  );
}

/** The days of a month that suit an occasion: `/find-day?occasion=wedding&month=2027-11&weekends=1`. */
export function FindDayScreen(): ReactElement {
  const t = useWords();
  const today = useToday();
  const params = useLocalSearchParams<{ occasion?: string; month?: string; weekends?: string }>();
  const occasion = readOccasion(String(params.occasion ?? '').trim() || OCCASIONS[0]);
  const { first, problem } = readMonth(String(params.month ?? '').trim() || today);
  if (occasion && first) {
    return <Shortlist question={{ occasion, isWeekendsOnly: readYes(String(params.weekends)) }} month={first} />;
  }
  return (
    <PlacePage title={t.occasions.title} onBack={goBack}>
      {!occasion && (
        <>
          <Notice isProblem message={t.occasions.unknownOccasion} />
          <Card>
            <OccasionChoice occasion={null} />
          </Card>
        </>
      )}
      {problem && (
        <Notice
          isProblem
          message={problem === 'invalid' ? t.occasions.invalidMonth : t.app.problems['date-out-of-range']}
          action={{ label: t.occasions.thisMonth, onPress: () => showMonth(today) }}
        />
      )}
    </PlacePage>
  );
}
