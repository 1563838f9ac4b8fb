import { WORDS, type Words } from '@/lib/i18n';
import { useSettings } from './settings';

export const currentWords = (): Words => WORDS[useSettings.getState().language];
export const useWords = (): Words => WORDS[useSettings((settings) => settings.language)];
