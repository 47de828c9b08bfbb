import { targetType } from '@lanyard/core/api/requests';
import type { PushService } from '@/services/push';
import { watchInbox } from './desk';

/** Push without a vendor: it raises a notification for each mail that the signed-in person is sent. */
export function localPush(): PushService {
  let address: string | undefined;
  return {
    async register({ email }) {
      address = email;
    },
    onMessage: (listener) =>
      watchInbox(({ to, subject = '', text }) => {
        const [, type, id] = /\/requests\/(\w+)\/([\w-]+)/.exec(text) ?? [];
        if (to === address)
          listener({ title: subject, target: id ? { targetType: targetType.parse(type), id } : undefined });
      }),
  };
}
