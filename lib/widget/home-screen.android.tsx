import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import type { Calendar } from '@/lib/calendar';
import { redrawWidgetAt } from '@/lib/device/widget-alarm';
import { peekCalendar } from '@/lib/saved/calendar';
import { peek } from '@/lib/saved/document';
import { locationOf, SETTINGS, type Settings } from '@/lib/saved/settings';
import { PALETTES } from '@/lib/theme/tokens';
import { fitText } from './fit-text';
import { layoutsOf } from './layouts';
import { PanchangWidget, roomIn } from './PanchangWidget';
import { widgetSnapshot } from './snapshot';

/** As in app.config.ts. */
const WIDGET_NAME = 'Panchang';

function draw(box: WidgetInfo, settings: Settings, calendar: Calendar): WidgetRepresentation {
  const location = settings.hasChosenPlace ? locationOf(settings) : null;
  const snapshot = widgetSnapshot(Date.now(), { language: settings.language, location, calendar });
  redrawWidgetAt(WIDGET_NAME, snapshot.redrawAt);
  const room = roomIn(box);
  const paragraphs = fitText(room, layoutsOf(snapshot, room));
  return {
    light: <PanchangWidget paragraphs={paragraphs} palette={PALETTES.light} />,
    dark: <PanchangWidget paragraphs={paragraphs} palette={PALETTES.dark} />,
  };
}

/** The task runs with no screens, so it reads storage and computes afresh. */
export function registerWidget(): void {
  registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
    if (widgetAction === 'WIDGET_DELETED') return;
    const settings = await peek(SETTINGS);
    renderWidget(draw(widgetInfo, settings, await peekCalendar(settings)));
  });
}

export function redrawWidgets(settings: Settings, calendar: Calendar): Promise<void> {
  return requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: (box) => draw(box, settings, calendar) });
}
