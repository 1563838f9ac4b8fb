// Puts a phone in a described state and opens the app on it.
import { savedDocuments, type Setup, type Step } from '@/tests/support/screen-state';
import type { OS } from './bundles';
import type { Device } from './native/device';
import { Phone } from './phone';

export type PhoneSetup = Setup & { device?: Partial<Device>; exportFolder?: string };

export const linkTo = (route: string): string => `panchangmuhurat://${route.slice(1)}`;

/** A phone on which the app is installed and not running. `at` is in IST, as "2027-01-06 09:00". */
export function phoneAt(os: OS, at: string, setup: PhoneSetup = {}): Phone {
  const { conditions, device, exportFolder } = setup;
  const storage = new Map(savedDocuments(setup));
  const now = Date.parse(`${at.replace(' ', 'T')}+05:30`);
  return new Phone(os, now, { storage, ...conditions, ...device }, exportFolder);
}

async function follow(phone: Phone, steps: Step[]): Promise<void> {
  for (const step of steps) {
    if (typeof step === 'number') await phone.wait(step);
    else if (step[0] === 'textbox') await phone.type(step[1], step[2] ?? '');
    else await phone.press(step[0], step[1]);
  }
}

export async function openOn(phone: Phone, route: string, steps: Step[] = []): Promise<Phone> {
  await phone.launch(route === '/' ? {} : { link: linkTo(route) });
  await follow(phone, steps);
  return phone;
}
