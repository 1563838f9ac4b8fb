// The native modules of Expo's packages.
import { randomUUID } from 'node:crypto';
import { EventEmitter, NativeModule, SharedObject, SharedRef } from './expo-classes';
import { fileModules } from './files';
import { notificationModules } from './notifications';
import { moduleRegistry, type NativeSide } from './registry';

const ABSENT = /Updates|DevMenu|DevLauncher|Observe|AppMetrics|^ExpoGo$/;
const MANIFEST = { name: 'Panchang Muhurat', scheme: 'panchangmuhurat', extra: { router: { sitemap: false } } };
/** The props of the gradient and the image that the rig draws. */
const VIEW_PROPS = { colors: true, startPoint: true, endPoint: true, borderRadii: true, source: true };

const never = new Promise<never>(() => {});

function location({ device }: NativeSide): object {
  return {
    requestForegroundPermissionsAsync: async () => ({ status: device.position === 'denied' ? 'denied' : 'granted' }),
    async getCurrentPositionAsync() {
      const { position } = device;
      if (position === 'no-fix') return never;
      if (typeof position === 'string') throw new Error('Location services are off');
      return { coords: { latitude: position.lat, longitude: position.lon } };
    },
  };
}

function network({ device }: NativeSide): object {
  const replies = new WeakMap<object, { status: number; body: string }>();
  class NativeResponse extends SharedObject {
    get status(): number | undefined {
      return replies.get(this)?.status;
    }

    async startStreaming(): Promise<Uint8Array> {
      return new TextEncoder().encode(replies.get(this)?.body);
    }
  }
  class NativeRequest extends SharedObject {
    cancel = (): void => {};

    constructor(private readonly response: NativeResponse) {
      super();
    }

    start(url: string): Promise<void> {
      device.requests.push(url);
      return new Promise((resolve, reject) => {
        this.cancel = () => reject(new Error('The request was cancelled'));
        if (device.network === 'no-reply') return;
        if (device.network === 'offline') return reject(new Error('The network is unreachable'));
        replies.set(this.response, device.network);
        resolve();
      });
    }
  }
  return { NativeRequest, NativeResponse };
}

/** The value of `globalThis.expo`. */
export function expoGlobal(native: NativeSide): { modules: Record<string, NativeModule> } & Record<string, unknown> {
  const { device, cause, calls } = native;
  const fonts: string[] = [];
  const written: Record<string, object> = {
    ExponentConstants: {
      manifest: JSON.stringify(MANIFEST),
      executionEnvironment: 'bare',
      appOwnership: null,
      manifest2: null,
      linkingUri: '',
      experienceUrl: '',
    },
    ExpoAsset: { downloadAsync: async (uri: string) => `file:///${uri}` },
    ExpoFontLoader: { getLoadedFonts: () => fonts, loadAsync: async (name: string) => void fonts.push(name) },
    ExpoLocalization: { getLocales: () => [{ languageCode: device.language }] },
    ExpoLinking: { getLinkingURL: () => cause.link ?? null },
    ExpoCrypto: { randomUUID },
    ExpoCryptoAES: { EncryptionKey: class {}, SealedData: class {} },
    ExpoImage: { Image: class extends SharedRef {} },
    ExpoLocation: location(native),
    ExpoFetchModule: network(native),
    ...notificationModules(native),
    ...fileModules(native),
  };
  return {
    EventEmitter,
    NativeModule,
    SharedObject,
    SharedRef,
    uuidv4: randomUUID,
    getViewConfig: () => ({ validAttributes: VIEW_PROPS, directEventTypes: {} }),
    modules: moduleRegistry(calls, ABSENT, (name) =>
      Object.assign(new NativeModule(), { __expo_module_name__: name }, written[name]),
    ),
  };
}
