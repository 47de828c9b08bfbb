import type { PhotoSize } from '@lanyard/core/api/photos';
import { fitToArea, PHOTO_MAX_PIXELS } from '@lanyard/core/rules/photos';
import { refuse, Refused } from '@lanyard/core/rules/refusal';
import sharp from 'sharp';

const STORED_PIXELS = 4_000_000;
const THUMB_SIDE = 320;
/** The first bytes of a JPEG, PNG and WebP file, in hex. */
const FILE_SIGNATURES = [/^ffd8ff/, /^89504e470d0a1a0a/, /^52494646.{8}57454250/];

const NOT_A_PHOTO = refuse('unsupported_type', 'This file is not a whole JPEG, PNG or WebP image', 'file');
const TOO_MANY_PIXELS = refuse(
  'too_large',
  `This image has more than ${PHOTO_MAX_PIXELS / 1e6} megapixels`,
  'file',
);

// Each upload is read once, so a cache would only hold memory.
sharp.cache(false);

export type Image = Record<PhotoSize, Buffer> & { width: number; height: number };

function hasSupportedSignature(bytes: Buffer): boolean {
  const header = bytes.toString('hex', 0, 12);
  return FILE_SIGNATURES.some((signature) => signature.test(header));
}

/** Decodes and writes the image again, which stands it upright and drops its tags, GPS among them. */
export async function toStoredImage(bytes: Buffer): Promise<Image> {
  // sharp parses a whole SVG just to report its format, and a small compressed one can take gigabytes.
  if (!hasSupportedSignature(bytes)) throw new Refused(NOT_A_PHOTO);
  try {
    const { autoOrient: upright } = await sharp(bytes, { limitInputPixels: false }).metadata();
    if (upright.width * upright.height > PHOTO_MAX_PIXELS) throw new Refused(TOO_MANY_PIXELS);

    const size = fitToArea(upright, STORED_PIXELS);
    const full = await sharp(bytes, { autoOrient: true, failOn: 'error' })
      .resize(size)
      .flatten({ background: 'white' })
      .jpeg({ quality: 80 })
      .toBuffer();
    const thumb = await sharp(full)
      .resize(THUMB_SIDE, THUMB_SIDE, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: 70 })
      .toBuffer();
    return { ...size, full, thumb };
  } catch (error) {
    throw error instanceof Refused ? error : new Refused(NOT_A_PHOTO);
  }
}
