import { type ReactElement, useState } from 'react';
import { ListSheet } from '@/components/frame/ListSheet';
import { ObservanceRow, TypeChip } from '@/components/observances/ObservanceList';
import { LinkRow } from '@/components/ui/LinkRow';
import type { Occurrence } from '@/lib/rules';
import { useWords } from '@/lib/store/words';

const MOST_FAMILY_ROWS = 5;

function FamilyFold({ title, occurrences }: Props): ReactElement {
  const t = useWords();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <LinkRow
        title={t.monthView.familyCount(occurrences.length)}
        badge={<TypeChip type="family" />}
        onPress={() => setIsOpen(true)}
      />
      <ListSheet
        title={title}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        data={occurrences}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ObservanceRow occurrence={item} />}
      />
    </>
  );
}

type Props = { title: string; occurrences: Occurrence[] };

/** A row for each observance. Many family days fold into one row, as Pitru Paksha can hold every shraddh at once. */
export function FoldedRows({ title, occurrences }: Props): ReactElement {
  const family = occurrences.filter((each) => each.family);
  const isFolded = family.length > MOST_FAMILY_ROWS;
  const rows = isFolded ? occurrences.filter((each) => !each.family) : occurrences;
  return (
    <>
      {isFolded && <FamilyFold title={title} occurrences={family} />}
      {rows.map((occurrence) => (
        <ObservanceRow key={occurrence.id} occurrence={occurrence} />
      ))}
    </>
  );
}
