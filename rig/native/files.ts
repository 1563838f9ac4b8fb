// The native sides of expo-file-system, expo-sharing and expo-document-picker, over the device's cache folder.
import { SharedObject } from './expo-classes';
import type { NativeSide } from './registry';

const CACHE = 'file:///cache/';
const SHARE_SHEET_TIME = 500;

export function fileModules({ device, clock, calls }: NativeSide): Record<string, object> {
  const { files } = device;

  class Entry extends SharedObject {
    constructor(readonly uri: string) {
      super();
    }

    private get contents(): string[] {
      return [...files.keys()].filter((uri) => uri === this.uri || uri.startsWith(`${this.uri}/`));
    }

    get exists(): boolean {
      return this.contents.length > 0;
    }

    get size(): number {
      return Buffer.byteLength(files.get(this.uri) ?? '');
    }

    validatePath(): void {}

    create(): void {}

    delete(): void {
      this.contents.forEach((uri) => files.delete(uri));
    }

    write(text: string): void {
      if (device.storageFault === 'cannot-write') throw new Error('No space left on device');
      files.set(this.uri, text);
    }

    async text(): Promise<string | undefined> {
      return files.get(this.uri);
    }
  }

  return {
    FileSystem: {
      cacheDirectory: CACHE,
      FileSystemFile: Entry,
      FileSystemDirectory: Entry,
      FileSystemUploadTask: SharedObject,
      FileSystemDownloadTask: SharedObject,
    },
    ExpoSharing: {
      // As on a phone, it settles only when the sheet closes.
      shareAsync(...args: unknown[]): Promise<void> {
        calls.push({ module: 'ExpoSharing', method: 'shareAsync', args });
        return new Promise((resolve) => clock.after(SHARE_SHEET_TIME, resolve));
      },
    },
    ExpoDocumentPicker: {
      async getDocumentAsync() {
        if (device.fileToPick === null) return { canceled: true, assets: null };
        const uri = `${CACHE}DocumentPicker/picked`;
        files.set(uri, device.fileToPick);
        return { canceled: false, assets: [{ uri }] };
      },
    },
  };
}
