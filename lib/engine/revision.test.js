import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ENGINE_REVISION } from './revision';

test('ENGINE_REVISION matches the source (after a change, copy the expected value into revision.ts)', () => {
  const sources = readdirSync('lib/engine').filter((name) => name.endsWith('.ts') && name !== 'revision.ts');
  const digest = createHash('sha256');
  sources.sort().forEach((name) => digest.update(readFileSync(join('lib/engine', name))));
  expect(ENGINE_REVISION).toBe(digest.digest('hex').slice(0, 12));
});
