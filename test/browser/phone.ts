import { drawReceipt } from '@lanyard/dev/server/demo/receipt';
import { beginCall } from '@lanyard/server/platform/call';
import { SESSION_COOKIE } from '@lanyard/server/platform/http/credentials';
import { openSession } from '@lanyard/server/platform/sessions';
import { expect, type Page } from '@playwright/test';
import type { TestCompany } from '../server/company';

type Words = string | RegExp;

/** The app in one browser, driven by what a person reads on it. */
export function phoneOn(page: Page, company: TestCompany) {
  const control = (name: Words, role = 'button') => page.getByRole(role, { name, exact: true }).last();
  const text = (words: Words) => page.getByText(words).filter({ visible: true });
  const field = (label: string) => page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
  const tap = (name: Words, role?: string) => control(name, role).click();

  async function chooseFiles(button: Words, files) {
    const chooser = page.waitForEvent('filechooser');
    await tap(button);
    await (await chooser).setFiles(files);
  }

  return {
    page,
    control,
    text,
    field,
    tap,
    chooseFiles,
    open: (path = '/') => page.goto(company.url + path),
    type: (label: string, value: string) => field(label).fill(value),
    sees: (words: Words) => expect(text(words).first()).toBeVisible(),
    doesNotSee: (words: Words) => expect(text(words)).toHaveCount(0),

    /** Puts a session in place without the sign-in screens. */
    async resume({ id }: { id: string }) {
      const value = await openSession(beginCall(company.services), id);
      const domain = new URL(company.url).hostname;
      await page
        .context()
        .addCookies([{ name: SESSION_COOKIE, value, domain, path: '/api', httpOnly: true }]);
      await page.goto(`${company.url}/metadata.json`);
      await page.evaluate(
        (userId) => localStorage.setItem('presence', JSON.stringify({ userId, lastSeenAt: Date.now() })),
        id,
      );
    },

    /** Goes through the identity provider's window, as far as the code screen. */
    async passWorkAccount({ displayName }: { displayName: string }) {
      const opening = page.waitForEvent('popup');
      await tap('Sign in with work account');
      await (await opening).getByText(displayName, { exact: true }).click({ noWaitAfter: true });
    },

    async addPhotos(count = 1) {
      const before = await page.getByRole('button', { name: 'Remove photo' }).count();
      const buffers = await Promise.all(Array.from({ length: count }, () => drawReceipt()));
      await chooseFiles(
        'Gallery',
        buffers.map((buffer) => ({ name: 'receipt.jpg', mimeType: 'image/jpeg', buffer })),
      );
      await expect(control(`Remove photo ${before + count}`)).toBeVisible();
    },
  };
}

export type Phone = ReturnType<typeof phoneOn>;
