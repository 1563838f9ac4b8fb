// One run of the app: a new JavaScript realm, with the native side in it and the bundle loaded.
import { constants, createContext, type Script } from 'node:vm';
import type { NativeModule } from './expo-classes';
import { expoGlobal } from './expo-modules';
import { reactNativeModules } from './react-native-modules';
import type { NativeSide } from './registry';
import { Renderer } from './renderer';

const WARNING_LEVEL = 2;

export class AppProcess {
  readonly renderer: Renderer;
  readonly expoModules: Record<string, NativeModule>;
  private readonly realm = createContext(constants.DONT_CONTEXTIFY);
  private readonly callable = new Map<string, () => any>();

  constructor(bundle: Script, native: NativeSide) {
    const { realm } = this;
    const expo = expoGlobal(native);
    this.renderer = new Renderer(native);
    this.expoModules = expo.modules;
    // React Native installs its own console, which reports to `nativeLoggingHook`.
    delete realm.console;
    Object.assign(realm, native.clock.globals(), {
      window: realm,
      global: realm,
      Date: native.clock.governDate(realm.Date),
      TextEncoder,
      atob,
      btoa,
      HermesInternal: { hasPromise: () => true, enablePromiseRejectionTracker() {}, getRuntimeProperties: () => ({}) },
      RN$Bridgeless: true,
      RN$registerCallableModule: (name: string, load: () => object) => this.callable.set(name, load),
      __nativeComponentRegistry__hasComponent: () => true,
      nativeLoggingHook: (message: string, level: number) =>
        level >= WARNING_LEVEL ? native.problems.push(message) : undefined,
      nativeModuleProxy: reactNativeModules(native, this.renderer.measuring),
      nativeFabricUIManager: this.renderer.uiManager,
      expo,
    });
    bundle.runInContext(realm);
  }

  showScreens(): void {
    this.realm.RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true });
  }

  startTask(name: string, data: object): void {
    this.callable.get('AppRegistry')?.().startHeadlessTask(1, name, data);
  }

  emit(event: string, payload: object = {}): void {
    this.callable.get('RCTDeviceEventEmitter')?.().emit(event, payload);
  }
}
