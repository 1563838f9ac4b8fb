// The base classes that Expo's native core puts on `globalThis.expo`.
type Listener = (...args: unknown[]) => void;

const listenersOf = new WeakMap<object, Map<string, Set<Listener>>>();

function listeners(emitter: object, event: string): Set<Listener> {
  const events = listenersOf.get(emitter) ?? new Map<string, Set<Listener>>();
  const found = events.get(event) ?? new Set<Listener>();
  listenersOf.set(emitter, events.set(event, found));
  return found;
}

export class EventEmitter {
  addListener(event: string, listener: Listener): { remove: () => void } {
    listeners(this, event).add(listener);
    return { remove: () => this.removeListener(event, listener) };
  }

  removeListener(event: string, listener: Listener): void {
    listeners(this, event).delete(listener);
  }

  removeAllListeners(event: string): void {
    listeners(this, event).clear();
  }

  emit(event: string, ...args: unknown[]): void {
    listeners(this, event).forEach((listener) => listener(...args));
  }
}

export class NativeModule extends EventEmitter {}
export class SharedObject extends EventEmitter {}
export class SharedRef extends SharedObject {}
