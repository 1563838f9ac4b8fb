// Where `npm run rig:build` leaves Metro's bundles.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Script } from 'node:vm';

export type OS = 'android' | 'ios';

export const RELEASE_EXPORT = 'build/rig/release';
export const DEVELOPMENT_EXPORT = 'build/rig/development';

const compiled = new Map<string, Script>();

/** Every launch shares one compiled script, as a phone's launches share its bytecode. */
export function bundleOf(exportFolder: string, os: OS): Script {
  const folder = join(exportFolder, '_expo/static/js', os);
  if (!existsSync(folder)) throw new Error(`${exportFolder} has no ${os} bundle. docs/rig.md says how to build it.`);
  const filename = join(folder, readdirSync(folder).find((name) => name.endsWith('.js')) ?? '');
  const script = compiled.get(filename) ?? new Script(readFileSync(filename, 'utf8'), { filename });
  compiled.set(filename, script);
  return script;
}
