import { API_PREFIX } from '@lanyard/core/api';
import type { Message } from '@lanyard/dev/desk';
import { startIdentityProvider, type RunningProvider } from '@lanyard/dev/server/stand-ins/identity-provider';
import { instantAt } from '@lanyard/server/platform/call';
import { answerFailure } from '@lanyard/server/platform/http/failures';
import { entraIdentity } from '@lanyard/server/platform/identity';
import Fastify, { type FastifyInstance } from 'fastify';
import { mountFakeApi } from './api';
import type { FakeServices } from './context';
import { addFaultInjection } from './faults';
import { SEED_COMPANY } from './seed';
import { createSeededStore } from './store';

interface FakeBackendOptions {
  timeZone: string;
  clock: () => number;
  /** Seeds a manager and a finance officer beside the one staff user. */
  withApprovers?: boolean;
  /** The address that the identity provider listens on. Default: loopback. */
  host?: string;
  onSms?: (message: Message) => void;
}

interface FakeBackend extends FakeServices {
  /** Not yet listening, so that the caller can register the app's pages. */
  app: FastifyInstance;
  provider: RunningProvider;
  sentMessages: Message[];
}

export async function buildFakeBackend({
  timeZone,
  clock,
  withApprovers = false,
  host,
  onSms,
}: FakeBackendOptions): Promise<FakeBackend> {
  const company = { ...SEED_COMPANY, timeZone };
  const store = createSeededStore(instantAt(clock(), company), withApprovers);
  const provider = await startIdentityProvider(async () => store.users, host);
  const sentMessages: Message[] = [];
  const services: FakeServices = {
    store,
    company,
    clock,
    identity: entraIdentity(provider.settings),
    sendSms(to, text) {
      const message: Message = { channel: 'sms', to, text, at: clock() };
      sentMessages.push(message);
      onSms?.(message);
    },
  };

  const app = Fastify({ forceCloseConnections: true });
  app.setErrorHandler(answerFailure);
  app.addHook('onClose', async () => provider.close());
  addFaultInjection(app);
  await app.register(mountFakeApi, { prefix: API_PREFIX, services });
  return { ...services, app, provider, sentMessages };
}
