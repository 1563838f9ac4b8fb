import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Choices } from '@/components/ui/Choices';
import { LEAD_MINUTES } from '@/lib/reminders';
import { useSettings } from '@/lib/store/settings';
import { useWords } from '@/lib/store/words';

export function BellLead(): ReactElement {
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
