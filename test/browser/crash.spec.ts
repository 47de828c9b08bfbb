import { test } from './fixtures';
import { phoneOn } from './phone';

// Uses `page` rather than `phoneOf`, which fails a test on the console error that React logs for a render error.
test('a screen that throws while rendering offers a way back', async ({ page, company, team }) => {
  const phone = phoneOn(page, company);
  await phone.resume(team.staff);
  await page.route('**/api/requests*', (route) =>
    route.fulfill({ json: { items: [{ targetType: 'unknown' }], nextCursor: null } }),
  );
  await phone.open();

  await phone.tap('Overtime');
  await phone.sees('This screen has stopped');
  await phone.tap('Go back');

  await phone.sees('Example Works');
});
