import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { delimiter, join } from 'node:path';
import type { LaunchOptions } from '@playwright/test';
import sirv from 'sirv';

/** The CHROMIUM setting, or the first `chromium` on the PATH. */
export function chromiumOptions(): LaunchOptions {
  const onPath = (process.env.PATH ?? '').split(delimiter).map((folder) => join(folder, 'chromium'));
  const executablePath = process.env.CHROMIUM ?? onPath.find(existsSync);
  if (!executablePath) throw new Error('Install Chromium, or set CHROMIUM to its path.');
  return { executablePath, args: ['--disable-background-networking', '--disable-component-update'] };
}

/** Serves a web export on loopback. Deep links fall back to index.html, which `expo serve` does not do. */
export async function serveExport(folder: string): Promise<{ url: string; close: () => void }> {
  const server = createServer(sirv(folder, { single: true }));
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, close: () => server.close() };
}
