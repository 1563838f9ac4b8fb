import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { AboveKeyboard } from '@/components/frame/AboveKeyboard';
import { goBack } from '@/components/frame/navigation';
import { Screen } from '@/components/frame/Screen';
import { Notice } from '@/components/ui/Notice';
import { MOST_FAMILY_DAYS } from '@/lib/rules';
import { useFamily } from '@/lib/store/family';
import { useWords } from '@/lib/store/words';
import { FamilyForm } from './FamilyForm';

function FormOrRefusal({ id }: { id?: string }): ReactElement {
  const t = useWords();
  // The list is read once, so that the form stays while it leaves after a save or a delete.
  const [days] = useState(() => useFamily.getState().days);
  const saved = days.find((day) => day.id === id);
  if (saved || (!id && days.length < MOST_FAMILY_DAYS)) return <FamilyForm saved={saved} />;
  return (
    <Notice
      isProblem
      message={id ? t.family.unknown : t.family.full}
      action={{ label: t.family.title, onPress: () => router.dismissTo('/family') }}
    />
  );
}

export function FamilyFormScreen(): ReactElement {
  const t = useWords();
  const { id } = useLocalSearchParams<{ id?: string }>();
  return (
    <AboveKeyboard>
      <Screen title={id ? t.familyForm.editTitle : t.familyForm.addTitle} onBack={goBack}>
        <FormOrRefusal key={id} id={id} />
      </Screen>
    </AboveKeyboard>
  );
}
