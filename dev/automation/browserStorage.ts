import type { Page } from '@playwright/test';
import { INDEXED_DB_LOCATION } from '../indexedDbFile';

/** Runs in the page. Stores `base64` if it is given, and returns what is then stored. */
async function accessStoredFile({
  database,
  store,
  key,
  base64,
}: typeof INDEXED_DB_LOCATION & { base64?: string }): Promise<string> {
  const openRequest = indexedDB.open(database);
  openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(store);
  await new Promise(resolve => (openRequest.onsuccess = resolve));

  const transaction = openRequest.result.transaction(store, 'readwrite');
  const files = transaction.objectStore(store);
  if (base64)
    files.put(
      Uint8Array.from(atob(base64), character => character.charCodeAt(0)),
      key,
    );
  const getRequest = files.get(key) as IDBRequest<Uint8Array>;
  await new Promise(resolve => (transaction.oncomplete = resolve));
  return btoa(Array.from(getRequest.result, byte => String.fromCharCode(byte)).join(''));
}

export async function readDatabaseFile(page: Page): Promise<Buffer> {
  return Buffer.from(await page.evaluate(accessStoredFile, INDEXED_DB_LOCATION), 'base64');
}

/** The app reads the new file on its next load. */
export async function writeDatabaseFile(page: Page, bytes: Uint8Array): Promise<void> {
  const base64 = Buffer.from(bytes).toString('base64');
  await page.evaluate(accessStoredFile, { ...INDEXED_DB_LOCATION, base64 });
}

/** Makes the next write fail as it does on a full disk. */
export async function failNextWrite(page: Page): Promise<void> {
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      IDBObjectStore.prototype.put = put;
      throw new DOMException('Simulated full disk.', 'QuotaExceededError');
    };
  });
}
