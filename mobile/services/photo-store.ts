import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { clear, createStore, del, get, keys, set } from 'idb-keyval';

/** A multipart file: a browser sends a Blob, and a phone says where the file is. */
export type FilePart = Blob | { uri: string; name: string; type: string };

/** Lasting storage for photos that the server does not have yet. */
export interface PhotoStore {
  keep(key: string, temporaryUri: string): Promise<void>;
  /** Deletes what the camera, the picker or the shrinking left behind. */
  discard(temporaryUri: string): void;
  uriOf(key: string): Promise<string | null>;
  partOf(key: string): Promise<FilePart | null>;
  keys(): Promise<string[]>;
  remove(key: string): Promise<void>;
  /** Removes every photo, and every image that was cached for display. */
  wipe(): Promise<void>;
}

export function phonePhotoStore(): PhotoStore {
  // Only keys are stored with a draft: iOS moves the documents folder when the app is updated.
  const folder = new Directory(Paths.document, 'photos');
  const fileOf = (key: string): File => new File(folder, `${key}.jpg`);
  const erase = (entry: File | Directory): void => void (entry.exists && entry.delete());

  return {
    async keep(key, temporaryUri) {
      folder.create({ idempotent: true });
      await new File(temporaryUri).copy(fileOf(key));
    },
    discard(temporaryUri) {
      if (temporaryUri.startsWith(Paths.cache.uri)) erase(new File(temporaryUri));
    },
    uriOf: async (key) => (fileOf(key).exists ? fileOf(key).uri : null),
    partOf: async (key) =>
      fileOf(key).exists ? { uri: fileOf(key).uri, name: 'photo.jpg', type: 'image/jpeg' } : null,
    keys: async () => (folder.exists ? folder.list().map(({ name }) => name.replace('.jpg', '')) : []),
    remove: async (key) => erase(fileOf(key)),
    async wipe() {
      erase(folder);
      await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    },
  };
}

export function browserPhotoStore(): PhotoStore {
  const store = createStore('lanyard', 'photos');
  const partOf = async (key: string): Promise<Blob | null> => (await get<Blob>(key, store)) ?? null;

  return {
    keep: async (key, temporaryUri) => set(key, await (await fetch(temporaryUri)).blob(), store),
    discard: (temporaryUri) => URL.revokeObjectURL(temporaryUri),
    uriOf: (key) => partOf(key).then((blob) => blob && URL.createObjectURL(blob)),
    partOf,
    keys: () => keys<string>(store),
    remove: (key) => del(key, store),
    wipe: () => clear(store),
  };
}
