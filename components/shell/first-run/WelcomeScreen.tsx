import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { LanguageChoice } from '@/components/frame/LanguageChoice';
import { Screen } from '@/components/frame/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Hero } from '@/components/ui/Hero';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useWords } from '@/lib/store/words';
import { CityStep } from './CityStep';

export function WelcomeScreen(): ReactElement {
  const { places } = useWords();
  const [step, setStep] = useState<'language' | 'city'>('language');

  if (step === 'city') return <CityStep onBack={() => setStep('language')} />;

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
