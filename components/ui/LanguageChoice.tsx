import type { ReactElement } from 'react';
import { LANGUAGE_NAMES, LANGUAGES } from '@/lib/i18n';
import { useSettings, useWords } from '@/lib/store/settings';
import { Choices } from './Choices';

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
