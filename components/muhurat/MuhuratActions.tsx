import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Choices } from '@/components/ui/Choices';
import type { Day } from '@/lib/engine';
import { daySummary } from '@/lib/i18n';
import { LEAD_MINUTES } from '@/lib/reminders';
import { currentLocation, useSettings } from '@/lib/store/settings';
import { shareMessage } from '@/lib/store/share';
import { useWords } from '@/lib/store/words';

function BellLead(): ReactElement {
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
}

export function MuhuratActions({ day, onFind }: { day: Day; onFind: () => void }): ReactElement {
  const t = useWords();
  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        <Button look="primary" icon="search" label={t.muhurat.find.title} onPress={onFind} className="grow" />
        <Button
          icon="share-social-outline"
          label={t.app.share.action}
          onPress={() => shareMessage(daySummary(t, day, currentLocation()))}
          className="grow"
        />
      </View>
      <BellLead />
    </>
  );
}
