import type { ReactElement } from 'react';
import { Choices } from '@/components/ui/Choices';
import { LANGUAGE_NAMES, LANGUAGES } from '@/lib/i18n';
import { useSettings } from '@/lib/store/settings';
import { useWords } from '@/lib/store/words';

export function LanguageChoice(): ReactElement {
  const t = useWords();
  return (
    <Choices
      hidesLabel
      label={t.settings.language}
      options={LANGUAGES}
      nameOf={(language) => LANGUAGE_NAMES[language]}
      value={t.language}
      onChange={(language) => useSettings.setState({ language })}
    />
  );
}
