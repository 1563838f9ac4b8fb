import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { ENGINE_REVISION } from './revision';

/** The source of a module and of all that it imports, by name. */
function sourcesFrom(name, sources = new Map()) {
  if (sources.has(name)) return sources;
  sources.set(name, readFileSync(`lib/engine/${name}.ts`, 'utf8'));
  for (const [, imported] of sources.get(name).matchAll(/from '\.\/([\w-]+)'/g)) sourcesFrom(imported, sources);
  return sources;
}

test('ENGINE_REVISION matches computeDay’s source (after a change, copy the expected value into revision.ts)', () => {
  const digest = createHash('sha256');
  sourcesFrom('day').forEach((source) => digest.update(source));
  expect(ENGINE_REVISION).toBe(digest.digest('hex').slice(0, 12));
});
