// Only Android has a widget.
import type { Observance } from '@/lib/rules';
import type { Settings } from '@/lib/saved/settings';

export function registerWidget(): void {}

export async function redrawWidgets(_settings: Settings, _remote: Observance[]): Promise<void> {}
