import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

// Transfer files are downloaded exports and picked imports. They are deleted at sign-out and at the next
// launch. An export must outlive `shareAsync`, which on Android can resolve before the receiving app has
// read the file.

const DIRECTORY_NAME = 'transfers';

/** Creates an empty subdirectory, so that two transfers with the same file name do not collide. */
export function createTransferDirectory(): Directory {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  return directory;
}

/** Returns the file's new URI. */
export async function moveToTransferDirectory(uri: string): Promise<string> {
  const file = new File(uri);
  await file.move(createTransferDirectory());
  return file.uri;
}

export function deleteTransferFiles(): void {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}
