// `npm run screens` draws the screens of a phone bundle as PNGs. docs/rig.md lists its options.
import { parseArgs } from 'node:util';
import type { ScreenState } from '@/tests/support/screen-state';
import { SCREENS, USUAL_TIME } from '@/tests/support/screens';
import type { OS } from './bundles';
import { drawScenes } from './screen/draw';
import type { Scene } from './screen/layout';
import { layoutFaults } from './screen/layout-faults';
import { openOn, phoneAt } from './setup';

const FOLDER = 'build/screens';

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    os: { type: 'string', default: 'android' },
    language: { type: 'string', default: 'en' },
    width: { type: 'string', default: '360' },
    text: { type: 'string', default: '100' },
    at: { type: 'string' },
    dark: { type: 'boolean' },
    whole: { type: 'boolean' },
    together: { type: 'string' },
  },
});

function stateNamed(name: string): Omit<ScreenState, 'shows'> {
  if (name.startsWith('/')) return { route: name };
  if (name in SCREENS) return SCREENS[name];
  throw new Error(`No screen is named ${name}. Give a route, or one of: ${Object.keys(SCREENS).join(', ')}`);
}

async function sceneOf(name: string): Promise<Scene> {
  const state = stateNamed(name);
  const phone = phoneAt(options.os as OS, options.at ?? state.at ?? USUAL_TIME, {
    ...state,
    settings: { ...state.settings, language: options.language },
    device: {
      language: options.language,
      width: Number(options.width),
      fontScale: Number(options.text) / 100,
      colorScheme: options.dark ? 'dark' : 'light',
    },
  });
  await openOn(phone, state.route, state.steps);
  for (const problem of [...phone.problems, ...layoutFaults(phone.scene)]) console.warn(`${name}: ${problem}`);
  return options.whole ? phone.wholePage : phone.scene;
}

async function draw(file: string, names: string[]): Promise<void> {
  const scenes: Scene[] = [];
  for (const name of names) scenes.push(await sceneOf(name));
  await drawScenes(file, scenes);
  console.log(file);
}

async function main(): Promise<void> {
  const names = positionals.length > 0 ? positionals : Object.keys(SCREENS);
  if (options.together) return draw(options.together, names);
  for (const name of names) await draw(`${FOLDER}/${name.match(/\w+/g)?.join('-') ?? 'today'}.png`, [name]);
}

void main();
