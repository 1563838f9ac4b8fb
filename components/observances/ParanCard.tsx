import { Fragment, type ReactElement } from 'react';
import { RemindMe } from '@/components/reminders/RemindMe';
import { Card, Subheading } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { Text } from '@/components/ui/Text';
import type { EkadashiOccurrence } from '@/lib/calendar';
import { fastLabel, fastName, paranWindow, relativeDate } from '@/lib/i18n';
import { fastsOf } from '@/lib/rules';
import { useToday } from '@/lib/store/clock';
import { useWords } from '@/lib/store/words';

/** When to keep and break each of an Ekadashi's fasts. */
export function ParanCard({ title, occurrence }: { title: string; occurrence: EkadashiOccurrence }): ReactElement {
  const t = useWords();
  const today = useToday();
  const ekadashi = occurrence.ekadashi!;
  return (
    <Card title={title}>
      {fastsOf(ekadashi).map((fast) => {
        const whose = fastLabel(t, ekadashi, fast);
        const [label, times] = paranWindow(t, fast);
        return (
          <Fragment key={fast.ekadashiDate}>
            {whose && <Subheading label={whose} />}
            <FactRow label={t.ekadashi.vrat} value={relativeDate(t, fast.ekadashiDate, today)} />
            <FactRow label={t.ekadashi.paran} value={relativeDate(t, fast.paranDate, today)} />
            {fast.customary && (
              <Text size="secondary" tone="active" className="border-t border-border px-4 py-2">
                {t.ekadashi.uncalculated}
              </Text>
            )}
            <FactRow label={label} value={times} />
            <RemindMe
              of="paran"
              occurrence={occurrence}
              fast={occurrence.fasts?.find((each) => each.ekadashiDate === fast.ekadashiDate)}
              subject={`${t.ekadashi.paran}, ${fastName(t, occurrence, fast)}`}
            />
          </Fragment>
        );
      })}
    </Card>
  );
}
