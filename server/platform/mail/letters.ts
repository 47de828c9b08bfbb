import escapeHtml from 'escape-html';
import type { Call } from '../call';
import { deliver } from '../delivery';
import { defineJob } from '../jobs';
import type { Mail } from './mailer';

/** A mail as a feature words it. All of it is plain text, whoever wrote it. */
export interface Letter {
  to: string;
  subject: string;
  paragraphs: string[];
  /** A screen of the app, by its path. */
  link?: { label: string; path: string };
}

function render({ to, subject, paragraphs, link }: Letter, { company, publicUrl }: Call): Mail {
  const footer = `Sent by Lanyard for ${company.name}.`;
  const url = `${publicUrl}${link?.path}`;
  const html = [
    ...paragraphs.map((words) => `<p style="white-space:pre-line">${escapeHtml(words)}</p>`),
    link &&
      `<p><a href="${escapeHtml(url)}" style="color:#B35016;font-weight:700">${escapeHtml(link.label)}</a></p>`,
    `<p style="color:#677080;font-size:12px">${escapeHtml(footer)}</p>`,
  ];
  return {
    to,
    subject,
    text: [...paragraphs, link && `${link.label}: ${url}`, footer].filter(Boolean).join('\n\n'),
    html: `<div style="font:15px/1.5 Inter,Arial,sans-serif">${html.join('')}</div>`,
  };
}

export const sendLetter = defineJob<Letter>({
  name: 'send_letter',
  async run(call, letter) {
    try {
      await deliver(call, 'mail', () => call.mailer.send(render(letter, call)));
    } catch (error) {
      // A refused recipient stays refused. All else, a wrong password too, can be put right and retried.
      const { command, responseCode = 0 } = error as { command?: string; responseCode?: number };
      if (command !== 'RCPT TO' || responseCode < 500) throw error;
    }
  },
});
