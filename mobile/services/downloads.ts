import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Hands the file at a route's address to the person. */
export type SaveDownload = (
  from: { uri: string; headers?: Record<string, string> },
  name: string,
) => Promise<void>;

export const shareFromPhone: SaveDownload = async ({ uri, headers }, name) => {
  const file = await File.downloadFileAsync(uri, new File(Paths.cache, name), { headers, idempotent: true });
  await shareAsync(file.uri);
};

export const saveInBrowser: SaveDownload = async ({ uri }, name) => {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
};
