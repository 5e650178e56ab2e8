import type { DatabaseFile } from '../sqlJsDriver';

export function createMemoryFile(initialBytes = new Uint8Array()) {
  let bytes = initialBytes;
  return {
    // sql.js writes into the array that it is given, so each reader gets a copy.
    readBytes: async () => Uint8Array.from(bytes),
    writeBytes: async newBytes => void (bytes = Uint8Array.from(newBytes)),
  } satisfies DatabaseFile;
}
