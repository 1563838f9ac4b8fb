// The native modules of React Native, and of the libraries that are not Expo's.
import type { DrawnWidget } from './device';
import { moduleRegistry, type NativeSide } from './registry';

const ABSENT =
  /^(Expo|EX|WidgetAlarm|NativePerformance|NativeIntersection|NativeMutation|NativeViewTransition|NativeUnimodule|RNC_Async|PlatformLocalStorage|AsyncSQLite|RNVectorIcons|UIManager$)/;

export const WIDGET = { widgetName: 'Panchang', widgetId: 1, screenInfo: {} };

const withConstants = (constants: object, methods: object = {}): object => ({
  getConstants: () => constants,
  ...constants,
  ...methods,
});

/** A development bundle insists that it came from a server. Its sockets are stand-ins, and connect to nothing. */
function bundleAddress({ isDevelopment, device: { os } }: NativeSide): string {
  if (isDevelopment) return `http://metro.invalid/index.bundle?platform=${os}`;
  return os === 'ios' ? 'file:///app/main.jsbundle' : 'assets://index.bundle';
}

const MOST_TASKS_AT_AN_INSTANT = 5000;

/** An app that renders for ever would hang its test, so it is stopped and reported. */
function microtasks({ clock, problems }: NativeSide): object {
  let [instant, count] = [clock.now, 0];
  return {
    queueMicrotask(task: () => void) {
      [instant, count] = [clock.now, instant === clock.now ? count + 1 : 1];
      if (count <= MOST_TASKS_AT_AN_INSTANT) queueMicrotask(task);
      else problems.push('The app never comes to rest.');
    },
  };
}

function asyncStorage({ device }: NativeSide): object {
  type Done = (errors: object[] | null, pairs?: [string, string | null][]) => void;
  const write = (done: Done, change: () => void): void => {
    if (device.storageFault === 'cannot-write') return done([{ message: 'The disk is full' }]);
    change();
    done(null);
  };
  return {
    multiGet(keys: string[], done: Done) {
      if (device.storageFault === 'cannot-read') return done([{ message: 'The database is locked' }]);
      done(
        null,
        keys.map((key) => [key, device.storage.get(key) ?? null]),
      );
    },
    multiSet: (pairs: [string, string][], done: Done) =>
      write(done, () => pairs.forEach(([key, text]) => device.storage.set(key, text))),
    multiRemove: (keys: string[], done: Done) => write(done, () => keys.forEach((key) => device.storage.delete(key))),
    getAllKeys: (done: (error: null, keys: string[]) => void) => done(null, [...device.storage.keys()]),
  };
}

/** An animation shows no frames here. It reports its last value when its time is up. */
function nativeAnimations({ clock }: NativeSide): object {
  type Config = { frames?: number[]; toValue: number };
  return {
    startAnimatingNode: (_id: number, _tag: number, { frames = [], toValue }: Config, done: (end: object) => void) =>
      clock.after((frames.length * 1000) / 60, () => done({ finished: true, value: toValue })),
  };
}

function pickerDialog(native: NativeSide, action: string): object {
  const open = (): Promise<object> =>
    new Promise((resolve) => (native.answerDialog = (timestamp) => resolve({ action, timestamp, utcOffset: 0 })));
  return { open };
}

function androidWidget({ device }: NativeSide): object {
  return {
    getWidgetInfo: async () => (device.widget ? [{ ...WIDGET, ...device.widget }] : []),
    drawWidgetById(drawn: DrawnWidget) {
      if (device.widget) device.widget.drawn = structuredClone(drawn);
    },
  };
}

export function reactNativeModules(native: NativeSide, dom: object): object {
  const { device, cause, calls, problems } = native;
  const { os, width, height, fontScale, insets } = device;
  const window = { width, height, scale: 3, fontScale };
  const answerNo = (reply: (isOn: boolean) => void): void => reply(false);
  const recorded =
    (module: string, method: string, result?: object) =>
    async (...args: unknown[]): Promise<object | undefined> => {
      calls.push({ module, method, args });
      return result;
    };
  const linking = {
    getInitialURL: async () => cause.link ?? null,
    openSettings: recorded('Linking', 'openSettings'),
    openURL: recorded('Linking', 'openURL'),
  };

  const written: Record<string, object> = {
    PlatformConstants: withConstants({
      reactNativeVersion: { major: 0, minor: 86, patch: 3 },
      ...(os === 'ios'
        ? { osVersion: '26.0', systemName: 'iOS', interfaceIdiom: 'phone' }
        : { Version: 36, Release: '16', uiMode: 'normal' }),
    }),
    DeviceInfo: withConstants({ Dimensions: { window, screen: window }, isEdgeToEdge: true }),
    SourceCode: withConstants({ scriptURL: bundleAddress(native) }),
    I18nManager: withConstants({ isRTL: false, doLeftAndRightSwapInRTL: true }),
    AppState: withConstants({ initialAppState: 'active' }),
    SettingsManager: withConstants({ settings: {} }),
    Appearance: { getColorScheme: () => device.colorScheme },
    StatusBarManager: withConstants({ HEIGHT: insets.top, DEFAULT_BACKGROUND_COLOR: 0 }),
    AccessibilityInfo: { isReduceMotionEnabled: answerNo, isTouchExplorationEnabled: answerNo },
    AccessibilityManager: { getCurrentReduceMotionState: answerNo, getCurrentVoiceOverState: answerNo },
    ExceptionsManager: {
      reportException: ({ message, stack }: { message: string; stack: { methodName: string }[] }) =>
        problems.push([message, ...stack.slice(0, 5).map(({ methodName }) => methodName)].join('\n  in ')),
    },
    NativeMicrotasksCxx: microtasks(native),
    NativeDOMCxx: dom,
    NativeAnimatedModule: nativeAnimations(native),
    NativeAnimatedTurboModule: nativeAnimations(native),
    IntentAndroid: linking,
    LinkingManager: linking,
    ShareModule: { share: recorded('Share', 'share', { action: 'sharedAction' }) },
    ActionSheetManager: {
      showShareActionSheetWithOptions: (content: object, _fail: unknown, done: (isShared: boolean) => void) =>
        recorded('Share', 'share')(content).then(() => done(true)),
    },
    RNCAsyncStorage: asyncStorage(native),
    RNCSafeAreaContext: withConstants({ initialWindowMetrics: { insets, frame: { x: 0, y: 0, width, height } } }),
    RNCDatePicker: pickerDialog(native, 'dateSetAction'),
    RNCTimePicker: pickerDialog(native, 'timeSetAction'),
    AndroidWidget: androidWidget(native),
  };
  return moduleRegistry(calls, ABSENT, (name) => written[name] ?? withConstants({}));
}
