import { type ReactElement, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { CityList } from '@/components/day/CityList';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { View } from '@/components/ui/elements';
import { Hero } from '@/components/ui/Hero';
import { Icon } from '@/components/ui/Icon';
import { LanguageChoice } from '@/components/ui/LanguageChoice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { choosePlace } from '@/lib/store/place';
import { useWords } from '@/lib/store/settings';

export function WelcomeScreen(): ReactElement {
  const { places } = useWords();
  const [step, setStep] = useState<'language' | 'city'>('language');

  if (step === 'city') {
    const intro = (
      <Text size="secondary" tone="quiet">
        {places.whyCity}
      </Text>
    );
    return (
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <Screen scrollsItself title={places.chooseCity} onBack={() => setStep('language')}>
          <CityList intro={intro} onChoose={choosePlace} />
        </Screen>
      </KeyboardAvoidingView>
    );
  }

  return (
    <Screen>
      <Hero tint="plain">
        <View className="gap-3 px-5 py-8">
          <Icon name="sunny" color="saffron" size={44} />
          <Text size="title" tone="on-hero" strong>
            {places.welcome}
          </Text>
          <Text size="secondary" tone="on-hero-quiet">
            {places.privacy}
          </Text>
        </View>
      </Hero>
      <Card title={places.chooseLanguage}>
        <View className="p-4">
          <LanguageChoice />
        </View>
      </Card>
      <Button look="primary" label={places.continue} onPress={() => setStep('city')} />
    </Screen>
  );
}
