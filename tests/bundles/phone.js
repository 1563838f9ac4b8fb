// Playwright only runs these scenarios and reports on them. They open no browser.
import { test as base, expect } from '@playwright/test';
import { openOn, phoneAt } from '@/rig';

export const test = base.extend({
  os: ['android', { option: true }],

  /** Makes a phone whose app is not running. The test fails if that app reports any error or warning. */
  newPhone: async ({ os }, provide) => {
    const phones = [];
    await provide((at, setup) => {
      phones.push(phoneAt(os, at, setup));
      return phones[phones.length - 1];
    });
    expect(phones.flatMap(({ problems }) => problems)).toEqual([]);
  },

  /** Opens a route at an IST time. With `settings: null` it is a fresh install. */
  open: ({ newPhone }, provide) => provide((route, at, setup) => openOn(newPhone(at, setup), route, setup?.steps)),
});

const asMatcher = (text) => (typeof text === 'string' ? text : expect.stringMatching(text));

export function sees(phone, ...texts) {
  for (const text of texts) expect(phone.texts()).toContainEqual(asMatcher(text));
}

export function doesNotSee(phone, text) {
  expect(phone.texts()).not.toContainEqual(asMatcher(text));
}

/** What a screen reader hears for each matching control. */
export const names = (phone, role, name) => phone.controls(role, name).map((control) => control.name);
