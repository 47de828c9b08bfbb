import { isLoopback } from '@lanyard/core/rules/addresses';
import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer';

const TIMEOUT_MS = 20_000;

export function smtpMailer(url: string, from: string): Mailer {
  const address = new URL(url);
  // Without this, a server that offers no STARTTLS would be sent the password in clear.
  address.searchParams.set(isLoopback(address.hostname) ? 'ignoreTLS' : 'requireTLS', 'true');
  for (const timeout of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!address.searchParams.has(timeout)) address.searchParams.set(timeout, String(TIMEOUT_MS));
  }
  const transport = createTransport(address.href, { from });
  return {
    send: async ({ to, ...mail }) =>
      void (await transport.sendMail({ ...mail, to: { name: '', address: to } })),
  };
}
