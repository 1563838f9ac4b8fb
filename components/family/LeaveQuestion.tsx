import { useIsFocused, useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useEffect, useState } from 'react';
import { Keyboard, ScrollView } from 'react-native';
import { goBack } from '@/components/frame/navigation';
import { Sheet } from '@/components/frame/Sheet';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { onBackButton } from '@/lib/device/back-button';
import { askBeforeUnload } from '@/lib/device/unload';
import { useWords } from '@/lib/store/words';

/** Asks before Back, a swipe or a link takes away a screen that holds unsaved changes. */
export function LeaveQuestion({ hasChanges, onDiscard }: { hasChanges: boolean; onDiscard: () => void }): ReactElement {
  const t = useWords();
  const navigation = useNavigation();
  const [heldBack, setHeldBack] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    Keyboard.dismiss();
    setHeldBack(data.action);
  });
  useEffect(() => (hasChanges ? askBeforeUnload() : undefined), [hasChanges]);
  // On a screen with nothing behind it, Android's Back would close the app unasked.
  const holdsBack = useIsFocused() && hasChanges;
  useEffect(() => (holdsBack ? onBackButton(goBack) : undefined), [holdsBack]);

  const stay = (): void => setHeldBack(null);
  const leave = (): void => {
    onDiscard();
    setHeldBack(null);
    if (heldBack) navigation.dispatch(heldBack);
  };
  return (
    <Sheet title={t.familyForm.leaveTitle} isOpen={heldBack !== null} onClose={stay}>
      <ScrollView contentContainerClassName="gap-3 p-4">
        <Text>{t.familyForm.leaveWarning}</Text>
        <Button look="primary" label={t.familyForm.stay} onPress={stay} />
        <Button label={t.familyForm.leave} onPress={leave} />
      </ScrollView>
    </Sheet>
  );
}
