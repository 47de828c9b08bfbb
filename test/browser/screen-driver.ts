import { expect } from '@playwright/test';
import { formatEntryName } from '../screens/catalogue';
import type { PathParams } from '../screens/data';
import type { Matcher, ScreenEntry } from '../screens/types';
import type { Phone } from './phone';

/** Navigates through the history API, as the browser's Forward button does, which avoids a page load. */
export async function navigateTo({ page }: Phone, path: string) {
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

export async function waitUntilLoaded(phone: Phone, readyText: Matcher) {
  await phone.sees(readyText);
  await expect(phone.page.getByRole('progressbar')).toHaveCount(0);
}

/** Opens the screen, each of its dialogs and each of its tabs, and calls `onLoaded` in each state. */
export async function visitEntry(
  phone: Phone,
  entry: ScreenEntry,
  params: PathParams,
  onLoaded: (stateName: string) => Promise<void>,
) {
  const entryName = formatEntryName(entry);
  await navigateTo(phone, entry.getPath(params));
  await waitUntilLoaded(phone, entry.readyText);
  await onLoaded(entryName);

  for (const { inputs = {}, openButton, readyText, closeButton } of entry.dialogs ?? []) {
    for (const [label, value] of Object.entries(inputs)) await phone.type(label, value);
    await phone.tap(openButton);
    await waitUntilLoaded(phone, readyText);
    await onLoaded(`${entryName}, dialog ${openButton}`);
    await phone.tap(closeButton);
    await phone.doesNotSee(readyText);
    for (const label of Object.keys(inputs)) await phone.type(label, '');
  }

  for (const { name, readyText } of entry.tabs ?? []) {
    await phone.tap(name, 'tab');
    await waitUntilLoaded(phone, readyText);
    await onLoaded(`${entryName}, tab ${name}`);
  }
}
