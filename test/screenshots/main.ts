import { fileURLToPath } from 'node:url';
import { chromium, expect, type Browser } from '@playwright/test';
import sharp from 'sharp';
import { launchOptions } from '../browser/chromium';
import { startDemoCompany, type DemoCompany } from '../browser/demo-company';
import { phoneOn } from '../browser/phone';
import { waitUntilLoaded } from '../browser/screen-driver';
import { CATALOGUE, formatEntryName } from '../screens/catalogue';
import prepareTemplate from '../server/template';

const OUTPUT_PATH = fileURLToPath(new URL('../../docs/screenshots.png', import.meta.url));

const SCREENSHOTS = [
  { entryName: 'Home', colorScheme: 'light' },
  { entryName: 'Clock', colorScheme: 'dark' },
  { entryName: 'Requests', colorScheme: 'light' },
  { entryName: 'Leave', colorScheme: 'dark' },
  { entryName: 'Request (overtime to decide)', colorScheme: 'light' },
] as const;

const VIEWPORT = { width: 390, height: 844 };
const SCALE = 1.5;
const WIDTH = VIEWPORT.width * SCALE;
const HEIGHT = VIEWPORT.height * SCALE;
const GAP = 32;

async function captureScreen(
  browser: Browser,
  demo: DemoCompany,
  { entryName, colorScheme }: (typeof SCREENSHOTS)[number],
): Promise<Buffer> {
  const entry = CATALOGUE.find((candidate) => formatEntryName(candidate) === entryName);
  if (!entry) throw new Error(`The catalogue has no entry named "${entryName}"`);
  const page = await browser.newPage({
    viewport: VIEWPORT,
    deviceScaleFactor: SCALE,
    colorScheme,
    reducedMotion: 'reduce',
    timezoneId: demo.company.services.company.timeZone,
    permissions: ['geolocation'],
    geolocation: { latitude: 1.3004, longitude: 103.8, accuracy: 12 },
  });
  const phone = phoneOn(page, demo.company);
  await phone.resume(demo.users[entry.user]);
  await phone.open(entry.getPath(demo.params));
  await waitUntilLoaded(phone, entry.readyText);
  await page.waitForLoadState('networkidle');
  // Decision buttons are disabled briefly after they mount.
  await expect(page.getByRole('button', { disabled: true })).toHaveCount(0);
  return page.screenshot();
}

function drawFrame(attributes: string): Buffer {
  const rectangle = `<rect x="1" y="1" width="${WIDTH - 2}" height="${HEIGHT - 2}" rx="24" ${attributes}/>`;
  return Buffer.from(`<svg width="${WIDTH}" height="${HEIGHT}">${rectangle}</svg>`);
}

/** Rounds the corners and adds an outline that shows on a light or a dark page. */
function addFrame(screenshot: Buffer): Promise<Buffer> {
  return sharp(screenshot)
    .composite([
      { input: drawFrame('fill="black"'), blend: 'dest-in' },
      { input: drawFrame('fill="none" stroke="#848EA0" stroke-width="2"') },
    ])
    .toBuffer();
}

async function writeStrip(images: Buffer[]): Promise<void> {
  const width = images.length * (WIDTH + GAP) - GAP;
  const { size } = await sharp({ create: { width, height: HEIGHT, channels: 4, background: 'transparent' } })
    .composite(images.map((input, index) => ({ input, left: index * (WIDTH + GAP), top: 0 })))
    .png({ palette: true, dither: 0 })
    .toFile(OUTPUT_PATH);
  console.log(`Wrote ${OUTPUT_PATH} (${Math.round(size / 1000)} kB)`);
}

const browser = await chromium.launch(launchOptions);
const dropTemplate = await prepareTemplate();
const demo = await startDemoCompany().finally(dropTemplate);
try {
  const images: Buffer[] = [];
  for (const screenshot of SCREENSHOTS)
    images.push(await addFrame(await captureScreen(browser, demo, screenshot)));
  await writeStrip(images);
} finally {
  await browser.close();
  await demo.company.close();
}
