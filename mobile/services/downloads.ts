import { refuse, Refused, type Refusal } from '@lanyard/core/rules/refusal';
import { fetch } from 'expo/fetch';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { TIMEOUT_MS } from '@/constants/timing';
import { createTransferDirectory } from './transfer-files';

interface Address {
  uri: string;
  headers?: Record<string, string>;
}

/** Hands the file at a route's address to the person: all of it, or none and a refusal that is fit to show. */
export type SaveDownload = (from: Address, name: string) => Promise<void>;

const NOT_DOWNLOADED = refuse('download_failed', 'The file did not arrive. Check your signal and try again');

/** Unlike axios, fetch gives a file a piece at a time, so a large one may take as long as it keeps coming. */
async function receive(
  { uri, headers }: Address,
  keep: (piece: Uint8Array<ArrayBuffer>) => void,
): Promise<void> {
  const controller = new AbortController();
  function inTime<Result>(step: Promise<Result>): Promise<Result> {
    const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
    return step.finally(() => clearTimeout(timer));
  }

  try {
    const response = await inTime(fetch(uri, { headers, credentials: 'include', signal: controller.signal }));
    if (!response.ok) {
      const refusal: Refusal = await inTime(response.json());
      throw new Refused(refusal.code && refusal.message ? refusal : NOT_DOWNLOADED);
    }
    const reader = response.body?.getReader();
    while (reader) {
      const { done, value } = await inTime(reader.read());
      if (done) break;
      keep(value);
    }
  } catch (error) {
    controller.abort();
    throw error instanceof Refused ? error : new Refused(NOT_DOWNLOADED);
  }
}

export const shareFromPhone: SaveDownload = async (address, name) => {
  const file = new File(createTransferDirectory(), name);
  file.create();
  const handle = file.open();
  await receive(address, (chunk) => handle.writeBytes(chunk)).finally(() => handle.close());
  await shareAsync(file.uri);
};

/** A browser gives no sign of when it has read a blob that it was asked to save. */
const BLOB_LIFE_MS = 60_000;

export const saveInBrowser: SaveDownload = async (from, name) => {
  const pieces: BlobPart[] = [];
  await receive(from, (piece) => pieces.push(piece));
  const href = URL.createObjectURL(new Blob(pieces, { type: 'application/octet-stream' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), BLOB_LIFE_MS);
};
