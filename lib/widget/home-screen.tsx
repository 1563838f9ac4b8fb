// Only Android has a widget. This file shares its twin's extension, or Metro would choose it on Android too.
import type { Calendar } from '@/lib/calendar';
import type { Settings } from '@/lib/saved/settings';

export function registerWidget(): void {}

export async function redrawWidgets(_settings: Settings, _calendar: Calendar): Promise<void> {}
