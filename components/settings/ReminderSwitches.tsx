import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TimeField } from '@/components/day/TimeField';
import { PermissionNotice } from '@/components/reminders/PermissionNotice';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { openSystemSettings } from '@/lib/device/system-settings';
import { hasDeliveryTime, REMINDER_TYPES, type ReminderType } from '@/lib/reminders';
import { setReminderPref, setReminderType } from '@/lib/store/reminder-actions';
import { usePermission } from '@/lib/store/reminder-permission';
import { useReminders } from '@/lib/store/reminders';
import { useSettings } from '@/lib/store/settings';
import { useWords } from '@/lib/store/words';

function TypeSwitch({ type }: { type: ReminderType }): ReactElement {
  const t = useWords();
  const { enabled, time } = useSettings((settings) => settings.reminderPrefs[type]);
  const permission = usePermission((state) => state.permission);
  const hasSingles = useReminders(({ choices }) => choices.some((choice) => choice.type === type && choice.on));
  const [title, hint] = t.reminders.types[type];
  // The muhurat switch promises nothing by itself, so it can be on before permission is asked.
  const isOn = enabled && (permission === 'granted' || (type === 'muhurat' && permission !== 'denied'));
  return (
    <>
      <SwitchRow
        title={title}
        hint={hint}
        value={isOn}
        disabled={permission === 'denied'}
        onChange={(on) => setReminderType(type, on)}
      />
      {(isOn || hasSingles) && hasDeliveryTime(type) && (
        <View className="px-4 pb-3">
          <TimeField
            label={t.reminders.deliveryTime}
            subject={title}
            value={time}
            onChange={(next) => setReminderPref(type, { time: next })}
          />
        </View>
      )}
    </>
  );
}

export function ReminderSwitches(): ReactElement {
  const { reminders } = useWords();
  return (
    <>
      <PermissionNotice />
      <Card title={reminders.title}>
        {REMINDER_TYPES.map((type) => (
          <TypeSwitch key={type} type={type} />
        ))}
      </Card>
      {openSystemSettings ? (
        <Notice message={reminders.battery} action={{ label: reminders.openSettings, onPress: openSystemSettings }} />
      ) : (
        <Notice message={reminders.browserOnly} />
      )}
    </>
  );
}
