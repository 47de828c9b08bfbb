import { MARK_PATH } from '@lanyard/mobile/theme/mark';
import { BRAND_ORANGE } from '@lanyard/mobile/theme/palette';
import sharp from 'sharp';

/** `margin` is the room around the mark, whose own square is 100. */
async function draw(
  name: string,
  { ink, ground = 'none', margin }: { ink: string; ground?: string; margin: number },
): Promise<void> {
  const side = 100 + 2 * margin;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="0 0 ${side} ${side}">
    <rect width="${side}" height="${side}" fill="${ground}"/>
    <path d="${MARK_PATH}" fill="${ink}" fill-rule="evenodd" transform="translate(${margin} ${margin})"/></svg>`;
  await sharp(Buffer.from(svg)).png({ compressionLevel: 9 }).toFile(`mobile/assets/${name}.png`);
}

await draw('icon', { ink: 'white', ground: BRAND_ORANGE, margin: 18 });
await draw('icon-foreground', { ink: 'white', margin: 45 });
await draw('splash', { ink: BRAND_ORANGE, margin: 10 });
