import { useEffect, useState } from 'react';
import { openRoute } from '@/components/frame/navigation';
import type { FamilyDraft } from '@/lib/calendar/family-draft';
import { unsavedDrafts } from '@/lib/store/family';
import { familyFormRoute } from '@/lib/store/routes';
import { showToast } from '@/lib/store/toast';
import { currentWords } from '@/lib/store/words';

type KeptDraft = { draft: FamilyDraft; hasChanges: boolean; change(part: Partial<FamilyDraft>): void; drop(): void };

/**
 * The form's draft. A browser's Back cannot be held for a question, so changes that were neither saved nor dropped
 * outlive the form, and a toast leads back to them.
 */
export function useKeptDraft(savedId: string | undefined, opened: FamilyDraft): KeptDraft {
  const [draft, setDraft] = useState(() => unsavedDrafts.get(savedId) ?? opened);
  const hasChanges = JSON.stringify(draft) !== JSON.stringify(opened);

  useEffect(() => {
    if (hasChanges) unsavedDrafts.set(savedId, draft);
    else unsavedDrafts.delete(savedId);
  }, [draft, hasChanges, savedId]);

  useEffect(
    () => () => {
      if (!unsavedDrafts.has(savedId)) return;
      const { unsaved, stay } = currentWords().familyForm;
      showToast(unsaved, { label: stay, onPress: () => openRoute(familyFormRoute(savedId)) });
    },
    [savedId],
  );

  return {
    draft,
    hasChanges,
    change: (part) => setDraft((was) => ({ ...was, ...part })),
    drop: () => void unsavedDrafts.delete(savedId),
  };
}
