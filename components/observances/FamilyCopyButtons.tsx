import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useFamily } from '@/lib/store/family';
import { restoreFamilyCopy, saveFamilyCopy } from '@/lib/store/family-copy';
import { useWords } from '@/lib/store/words';

/** Save a copy and Restore. A refusal stays beside them, as it may take a while to read. */
export function FamilyCopyButtons(): ReactElement {
  const { copy } = useWords().files;
  const hasDays = useFamily(({ days }) => days.length > 0);
  const [isBusy, setIsBusy] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);

  async function run(action: () => Promise<string | null>): Promise<void> {
    setIsBusy(true);
    setProblem(null);
    setProblem(await action());
    setIsBusy(false);
  }

  return (
    <View className="gap-3">
      <Text size="secondary" tone="quiet">
        {hasDays ? copy.why : copy.whyRestore}
      </Text>
      <View className="flex-row flex-wrap gap-3">
        {hasDays && (
          <Button
            label={copy.save}
            icon="save-outline"
            disabled={isBusy}
            onPress={() => run(saveFamilyCopy)}
            className="grow"
          />
        )}
        <Button
          label={copy.restore}
          icon="folder-open-outline"
          disabled={isBusy}
          onPress={() => run(restoreFamilyCopy)}
          className="grow"
        />
      </View>
      {problem && <Notice isProblem message={problem} />}
    </View>
  );
}
