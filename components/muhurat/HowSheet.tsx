import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { openRoute } from '@/components/frame/navigation';
import { Sheet } from '@/components/frame/Sheet';
import { LinkRow } from '@/components/ui/LinkRow';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { periodMeaning, periodName, verdictSteps } from '@/lib/i18n';
import { useHousehold } from '@/lib/store/household';
import { useWords } from '@/lib/store/words';

const TERMS = ['sutak', 'bhadra', 'panchak', 'durmuhurat', 'varjyam'] as const;

function Steps(): ReactElement {
  const t = useWords();
  const household = useHousehold();
  return (
    <ScrollView tabIndex={0}>
      <View className="gap-3 p-4">
        {verdictSteps(t, household).map((step, i) => (
          <Text key={step}>{`${i + 1}. ${step}`}</Text>
        ))}
        <Notice message={t.muhurat.how.traditions} />
        {TERMS.map((term) => (
          <Text key={term} size="secondary" tone="quiet">
            <Text size="secondary" strong>{`${periodName(t, term)}: `}</Text>
            {periodMeaning(t, term)}
          </Text>
        ))}
      </View>
      <LinkRow title={t.muhurat.avoids.title} details={[t.muhurat.how.change]} onPress={() => openRoute('/settings')} />
    </ScrollView>
  );
}

/** How the answer is reached, under this household's own choices. */
export function HowSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }): ReactElement {
  const t = useWords();
  return (
    <Sheet title={t.muhurat.how.title} isOpen={isOpen} onClose={onClose}>
      <Steps />
    </Sheet>
  );
}
