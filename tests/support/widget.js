// Runs the widget's whole background task against a stand-in for the library's native module.
import { AppRegistry, NativeModules } from 'react-native';
import { registerWidget } from '@/lib/widget/home-screen';

export const SIZES = {
  small: { width: 130, height: 120 },
  medium: { width: 300, height: 120 },
  large: { width: 300, height: 260 },
};

export const lastDrawn = () => NativeModules.AndroidWidget.drawWidgetById.mock.lastCall?.[0];

export async function runWidgetTask(size, widgetAction = 'WIDGET_UPDATE') {
  const register = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => {});
  registerWidget();
  const task = register.mock.lastCall[1]();
  await task({ widgetName: 'Panchang', widgetId: 7, widgetAction, ...SIZES[size] });
  return lastDrawn();
}
