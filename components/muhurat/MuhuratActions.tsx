import { memo, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Choices } from '@/components/ui/Choices';
import { View } from '@/components/ui/elements';
import type { Day } from '@/lib/engine';
import { LEAD_MINUTES } from '@/lib/rules';
import { useSettings, useWords } from '@/lib/store/settings';
import { shareDay } from '@/lib/store/share';

const BellLead = memo(function BellLead(): ReactElement {
  const t = useWords();
  const leadMinutes = useSettings((settings) => settings.bellLeadMinutes);
  return (
    <Card className="p-3">
      <Choices
        label={t.reminders.bellsRing}
        options={LEAD_MINUTES}
        nameOf={(minutes) => (minutes === 0 ? t.reminders.atStart : t.reminders.before(minutes))}
        value={leadMinutes}
        onChange={(bellLeadMinutes) => useSettings.setState({ bellLeadMinutes })}
      />
    </Card>
  );
});

export const MuhuratActions = memo(function MuhuratActions({
  day,
  onFind,
}: {
  day: Day;
  onFind: () => void;
}): ReactElement {
  const t = useWords();
  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        <Button look="primary" icon="search" label={t.muhurat.find.title} onPress={onFind} className="grow" />
        <Button
          icon="share-social-outline"
          label={t.muhurat.share.action}
          onPress={() => shareDay(day)}
          className="grow"
        />
      </View>
      <BellLead />
    </>
  );
});
