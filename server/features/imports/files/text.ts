import { unreadable } from './grid';

const utf8 = new TextDecoder('utf-8', { fatal: true });

/** The file's text, with one kind of line end. */
export function readText(bytes: Buffer, cure: string): string {
  try {
    return utf8.decode(bytes).replace(/\r\n?/g, '\n');
  } catch {
    throw unreadable(`This file is not UTF-8 text, so its names would come out garbled. ${cure}`);
  }
}
