import { newUuid } from './uuid';

/** Hermes has no `crypto`, and ical-generator asks it for a uuid even for an event that has an id. */
export function provideGlobalCrypto(): void {
  if (!('crypto' in globalThis)) Object.assign(globalThis, { crypto: { randomUUID: newUuid } });
}
