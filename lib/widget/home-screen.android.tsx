import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import { redrawWidgetAt } from '@/lib/device/widget-alarm';
import type { FeedRecord } from '@/lib/feed';
import { peek } from '@/lib/saved/document';
import { OBSERVANCES } from '@/lib/saved/observances';
import { locationOf, SETTINGS, type Settings } from '@/lib/saved/settings';
import { PALETTES } from '@/lib/theme/tokens';
import { PanchangWidget } from './layouts';
import { widgetSnapshot } from './snapshot';

/** As in app.config.ts. */
const WIDGET_NAME = 'Panchang';

function draw(box: WidgetInfo, settings: Settings, remote: FeedRecord[]): WidgetRepresentation {
  const location = settings.hasChosenPlace ? locationOf(settings) : null;
  const snapshot = widgetSnapshot(Date.now(), { language: settings.language, location, remote });
  redrawWidgetAt(WIDGET_NAME, snapshot.redrawAt);
  return {
    light: <PanchangWidget snapshot={snapshot} box={box} palette={PALETTES.light} />,
    dark: <PanchangWidget snapshot={snapshot} box={box} palette={PALETTES.dark} />,
  };
}

/** The task runs with no screens, so it reads storage and computes afresh. */
export function registerWidget(): void {
  registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
    if (widgetAction === 'WIDGET_DELETED') return;
    const [settings, remote] = await Promise.all([peek(SETTINGS), peek(OBSERVANCES).catch(OBSERVANCES.empty)]);
    renderWidget(draw(widgetInfo, settings, remote));
  });
}

export async function redrawWidgets(settings: Settings, remote: FeedRecord[]): Promise<void> {
  const request = requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: (box) => draw(box, settings, remote) });
  // It rejects in Expo Go, which has no widgets.
  await request.catch(() => {});
}
