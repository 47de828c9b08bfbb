import { faultsIn, test } from '@lanyard/test/server/imports';
import { expect } from 'vitest';

test('a site is added, or updated by its name, with decimal commas and units', async ({ company, desk }) => {
  await company.addSite();
  const { counts } = await desk.save('sites', [
    'Site;Lat;Long;Radius (m);Everyone',
    'NORTH YARD;;;1.500;',
    'Harbour;-33,868;151,209°;250 m;yes',
  ]);
  expect(counts).toMatchObject({ added: 1, changed: 1 });
  expect(await desk.stored('sites')).toMatchObject([
    { name: 'North Yard', lat: 1.3, lng: 103.8, radiusM: 1500, everyone: true },
    { name: 'Harbour', lat: -33.868, lng: 151.209, radiusM: 250, everyone: true, active: true },
  ]);
});

test('a site is held to the rules of the form', async ({ desk }) => {
  const report = await desk.preview('sites', [
    'Name,Latitude,Longitude,Radius',
    'A,90,180,50',
    'B,-90,-180,2000',
    'C,90.1,0,49',
    'D,north,,2001',
    'a,1,1,100',
  ]);
  expect(report.counts).toMatchObject({ added: 2, refused: 3 });
  expect(
    faultsIn(report)
      .map((fault) => fault.split(':')[0])
      .sort(),
  ).toEqual(['4 Latitude', '4 Radius', '5 Latitude', '5 Longitude', '5 Radius', '6 Name']);
});

test('decimal commas between commas are refused, not read as other columns', async ({ desk }) => {
  const report = await desk.preview('sites', ['Name,Latitude,Longitude,Radius', 'A,1,3,103,8,200']);
  expect(faultsIn(report)).toEqual([expect.stringContaining('more cells than there are headings')]);
});
