import { requireOptionalNativeModule } from 'expo';

type WidgetAlarm = { redrawAt(widgetName: string, instant: number): void };

/** Replaces the previous alarm. Without modules/widget-alarm in the build, the half-hourly redraw is all there is. */
export function redrawWidgetAt(widgetName: string, instant: number): void {
  requireOptionalNativeModule<WidgetAlarm>('WidgetAlarm')?.redrawAt(widgetName, instant);
}
