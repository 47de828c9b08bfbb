import { ROLE_NAMES } from '@lanyard/core/rules/people';
import type { Services } from '@lanyard/server/platform/call';
import type { Database } from '@lanyard/server/platform/database/connection';
import { entraIdentity } from '@lanyard/server/platform/identity';
import { smtpMailer } from '@lanyard/server/platform/mail/smtp';
import { smsGateway } from '@lanyard/server/platform/sms';
import type { Message } from '../../desk';
import { startIdentityProvider, type RunningProvider, type TestLogin } from './identity-provider';
import { startInbox, type Inbox } from './inbox';

interface StandIns {
  inbox: Inbox;
  provider: RunningProvider;
  /** The server's real senders and verifier, pointed at the stand-ins. */
  senders: Pick<Services, 'identity' | 'sms' | 'mailer'>;
}

/** Everyone in the company is a test login, so a person who was just added can be tried at once. */
async function testLogins(db: Database): Promise<TestLogin[]> {
  const users = await db
    .selectFrom('users')
    .select(['email', 'displayName', 'roles'])
    .orderBy('employeeNo')
    .execute();
  return users.map(({ roles, ...user }) => ({
    ...user,
    note: roles.map((role) => ROLE_NAMES[role]).join(', '),
  }));
}

export async function startStandIns(
  db: Database,
  { host, onMessage }: { host?: string; onMessage?: (message: Message) => void } = {},
): Promise<StandIns> {
  const [inbox, provider] = await Promise.all([
    startInbox(onMessage),
    startIdentityProvider(() => testLogins(db), host),
  ]);
  const senders = {
    identity: entraIdentity(provider.settings),
    sms: smsGateway(inbox.gateway),
    mailer: smtpMailer(inbox.smtpUrl, 'Lanyard <lanyard@example.com>'),
  };
  return { inbox, provider, senders };
}
