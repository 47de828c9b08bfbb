import { readFile } from 'node:fs/promises';
import type { TestCompany } from '../server/company';
import { rowsOf } from '../server/csv';
import type { Phone } from './phone';

/** Starts on the Sign-in screen, and completes the work account step and the SMS code step. */
export async function signInThroughScreens(
  phone: Phone,
  company: TestCompany,
  user: { displayName: string; phone: string },
) {
  await phone.passWorkAccount(user);
  await phone.sees(`•••• ${user.phone.slice(-4)}`);
  await phone.type('Code', company.lastCode(user));
}

/** Taps the button `buttonName`, and returns the name and the parsed rows of the downloaded file. */
export async function downloadCsv(phone: Phone, buttonName: string) {
  const downloadEvent = phone.page.waitForEvent('download');
  await phone.tap(buttonName);
  const download = await downloadEvent;
  return { name: download.suggestedFilename(), rows: rowsOf(await readFile(await download.path())) };
}
