import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { CityList } from '@/components/day/CityList';
import { Screen } from '@/components/frame/Screen';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { onBackButton } from '@/lib/device/back-button';
import { placeName } from '@/lib/i18n';
import { choosePlace } from '@/lib/store/place';
import { useLocation } from '@/lib/store/settings';
import { useWords } from '@/lib/store/words';

export function CityStep({ onBack }: { onBack: () => void }): ReactElement {
  const t = useWords();
  const ticked = useLocation();
  const isFocused = useIsFocused();
  useEffect(() => (isFocused ? onBackButton(onBack) : undefined), [isFocused, onBack]);

  const intro = (
    <Text size="secondary" tone="quiet">
      {t.places.whyCity}
    </Text>
  );
  const footer = (
    <View className="border-t border-border px-4 py-3">
      <Button look="primary" label={t.places.continueWith(placeName(t, ticked))} onPress={() => choosePlace(ticked)} />
    </View>
  );
  return (
    <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
      <Screen scrollsItself title={t.places.chooseCity} onBack={onBack}>
        <CityList intro={intro} footer={footer} onChoose={choosePlace} />
      </Screen>
    </KeyboardAvoidingView>
  );
}
