import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openRoute } from '@/components/frame/navigation';
import { TypeChip } from '@/components/observances/ObservanceList';
import { ParanCard } from '@/components/observances/ParanCard';
import { PermissionNotice } from '@/components/reminders/PermissionNotice';
import { RemindMe } from '@/components/reminders/RemindMe';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { hasEkadashi } from '@/lib/calendar';
import { yearOf } from '@/lib/engine';
import { longDate, observanceDates, observanceDescription, observanceName } from '@/lib/i18n';
import type { Occurrence } from '@/lib/rules';
import { chhathRoute } from '@/lib/store/routes';
import { useWords } from '@/lib/store/words';
import { CaptionedPicture } from './CaptionedPicture';
import { Timings } from './Timings';

export function ObservanceDetail({ occurrence }: { occurrence: Occurrence }): ReactElement {
  const t = useWords();
  const name = observanceName(t, occurrence);
  const otherDate = occurrence.feed?.otherDate;
  return (
    <>
      <Card>
        <View className="items-start gap-1 p-4">
          <TypeChip type={occurrence.type} />
          <Text heading={2} size="headline" strong className="max-w-full">
            {name}
          </Text>
          {observanceDates(t, occurrence, (date) => longDate(t, date)).map((line) => (
            <Text key={line} tone="brand" strong>
              {line}
            </Text>
          ))}
          <Text className="max-w-full pt-1">{observanceDescription(t, occurrence)}</Text>
        </View>
        <RemindMe of="eve" occurrence={occurrence} subject={name} />
      </Card>
      <PermissionNotice />
      {otherDate && (
        <Notice message={t.calendar[occurrence.ekadashi ? 'feedDate' : 'calculatedDate'](longDate(t, otherDate))} />
      )}
      {hasEkadashi(occurrence) && <ParanCard title={t.ekadashi.paran} occurrence={occurrence} />}
      <Timings occurrence={occurrence} />
      {occurrence.type === 'chhath' && (
        <Button
          icon="sunny-outline"
          label={t.calendar.chhathHint}
          onPress={() => openRoute(chhathRoute(yearOf(occurrence.date)))}
        />
      )}
      <CaptionedPicture occurrence={occurrence} />
    </>
  );
}
