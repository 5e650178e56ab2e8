import { createStore, get, set } from 'idb-keyval';
import type { DatabaseFile } from './sqlJsDriver';

export const INDEXED_DB_LOCATION = { database: 'isopleth', store: 'files', key: 'isopleth.sqlite' };

const { database, store, key } = INDEXED_DB_LOCATION;
const fileStore = createStore(database, store);

export const indexedDbFile: DatabaseFile = {
  readBytes: () => get<Uint8Array>(key, fileStore),
  writeBytes: bytes => set(key, bytes, fileStore),
};
