import type { Clock } from './clock';
import type { Device, ScheduledNotification } from './device';
import type { Meter } from './meter';

export type NativeCall = { module: string; method: string; args: any[] };

/** What started the app: a link, a tap on a notification, or neither. */
export type LaunchCause = { link?: string; notification?: ScheduledNotification };

/** What the stand-in modules share. */
export type NativeSide = {
  device: Device;
  clock: Clock;
  meter: Meter;
  cause: LaunchCause;
  isDevelopment: boolean;
  calls: NativeCall[];
  problems: string[];
  /** Set while Android's date or time dialog is open. */
  answerDialog?: (instant: number) => void;
};

const isProbe = (key: string): boolean => key === 'then' || key.startsWith('__') || key.startsWith('$');

/**
 * Serves native modules by name. A method that `written` leaves out does nothing, and its call is recorded.
 * Libraries ask for many optional modules, and those that match `absent` are not in a release build.
 */
export function moduleRegistry(
  calls: NativeCall[],
  absent: RegExp,
  written: (name: string) => object,
): Record<string, any> {
  const modules = new Map<string, object>();
  const complete = (module: string): object =>
    new Proxy(written(module), {
      get(target, method) {
        if (method in target || typeof method !== 'string' || isProbe(method)) return Reflect.get(target, method);
        return (...args: unknown[]) => {
          calls.push({ module, method, args });
          return method.endsWith('Async') ? Promise.resolve(null) : undefined;
        };
      },
    });
  return new Proxy(
    {},
    {
      get(_, name) {
        if (typeof name !== 'string' || absent.test(name)) return undefined;
        if (!modules.has(name)) modules.set(name, complete(name));
        return modules.get(name);
      },
    },
  );
}
