// Only Android has a widget.
import type { FeedRecord } from '@/lib/feed';
import type { Settings } from '@/lib/saved/settings';

export function registerWidget(): void {}

export async function redrawWidgets(_settings: Settings, _remote: FeedRecord[]): Promise<void> {}
