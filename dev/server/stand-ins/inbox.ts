import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import type { GatewaySettings } from '@lanyard/server/platform/sms';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Message } from '../../desk';
import { listen, LOOPBACK } from './listen';

export interface Inbox {
  messages: Message[];
  /** A channel that is down turns every message away. */
  down: Record<Message['channel'], boolean>;
  gateway: GatewaySettings;
  smtpUrl: string;
  close(): void;
}

/** An SMS gateway and an SMTP server on loopback, which keep what the real senders send them. */
export async function startInbox(onMessage?: (message: Message) => void): Promise<Inbox> {
  const messages: Message[] = [];
  const down = { sms: false, mail: false };
  const keep = (received: Omit<Message, 'at'>): void => {
    const message = { ...received, at: Date.now() };
    messages.push(message);
    onMessage?.(message);
  };

  const gateway = createServer(async (request, response) => {
    const { to, text } = (await json(request).catch(() => ({}))) as Message;
    if (!down.sms && text) keep({ channel: 'sms', to, text });
    response.writeHead(down.sms ? 503 : 202).end();
  });

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect: (_, done) =>
      done(down.mail ? Object.assign(new Error('Try later'), { responseCode: 421 }) : null),
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject, text = '', html }) => {
        for (const { address } of envelope.rcptTo)
          keep({ channel: 'mail', to: address, subject, text, html: html || '' });
        done();
      }, done);
    },
  });
  // A sender that is cut off in mid-message is no fault of the inbox.
  smtp.on('error', () => undefined);

  const url = `http://${LOOPBACK}:${await listen(gateway)}`;
  return {
    messages,
    down,
    gateway: { url, encoding: 'json', toField: 'to', textField: 'text', fields: {} },
    smtpUrl: `smtp://${LOOPBACK}:${await listen(smtp.server)}`,
    close() {
      gateway.close().closeAllConnections();
      smtp.close();
    },
  };
}
