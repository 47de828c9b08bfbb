import { createNoisePhoto, measureUploadBytes } from '../bench/app/photos';
import { expect, test } from './fixtures';

const LEAD_COUNT = 120;

/** Opens Leads with `LEAD_COUNT` rows and scrolls to the oldest, which is the last. */
async function scrollThroughLeads(seller, phoneOf) {
  for (let index = 0; index < LEAD_COUNT; index++)
    await seller.call('createLead', { body: { company: `Company ${index}`, contactName: 'Buyer' } });
  const phone = await phoneOf(seller, '/leads');
  await phone.control(`Move Company ${LEAD_COUNT - 1}`).hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 1500);
    expect(await phone.field('Move Company 0').count()).toBe(1);
  }).toPass({ intervals: [50] });
  return phone;
}

test('a 12-megapixel photo of noise uploads as at most 400 KB', async ({ team, phoneOf }) => {
  const { page } = await phoneOf(team.staff, '/claims/new');
  const byteCount = await measureUploadBytes(page, await createNoisePhoto());
  expect(byteCount).toBeGreaterThan(200_000);
  expect(byteCount).toBeLessThanOrEqual(400_000);
});

test('a long list unmounts the rows that are far from the viewport', async ({ team, phoneOf }) => {
  const { page } = await scrollThroughLeads(team.staff, phoneOf);
  await expect.poll(() => page.getByLabel(/^Move Company/).count()).toBeLessThan(LEAD_COUNT / 2);
});

test('reopening a scrolled list requests only its first page', async ({ team, phoneOf }) => {
  const phone = await scrollThroughLeads(team.staff, phoneOf);
  await phone.tap('Back');
  await team.staff.call('createLead', { body: { company: 'Newest company', contactName: 'Buyer' } });
  const urls: string[] = [];
  phone.page.on('request', (request) => urls.push(request.url()));

  await phone.tap('Leads');
  await phone.sees('Newest company');
  expect(urls.filter((url) => url.includes('cursor='))).toEqual([]);
});
