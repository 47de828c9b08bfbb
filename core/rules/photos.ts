import { refuse } from './refusal';

export const MOST_PHOTOS = 5;
export const PHOTO_MAX_BYTES = 10 * 1024 * 1024;
export const PHOTO_MAX_PIXELS = 50_000_000;

export const PHOTO_MISSING = refuse(
  'photo_missing',
  'A photo is no longer on the server. Add it again',
  'photoIds',
);

/**
 * The size at which an image has at most `pixels`. Bounding the area rather than the long side keeps
 * a long till roll as readable as a square receipt.
 */
export function fitToArea(
  size: { width: number; height: number },
  pixels: number,
): { width: number; height: number } {
  const scale = Math.min(1, Math.sqrt(pixels / (size.width * size.height)));
  return {
    width: Math.max(1, Math.floor(size.width * scale)),
    height: Math.max(1, Math.floor(size.height * scale)),
  };
}
