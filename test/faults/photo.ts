import sharp from 'sharp';

/** A 32 x 32 px JPEG, which keeps image processing from dominating the load. */
export const SMALL_PHOTO = await sharp({
  create: { width: 32, height: 32, channels: 3, background: 'white' },
})
  .jpeg()
  .toBuffer();
