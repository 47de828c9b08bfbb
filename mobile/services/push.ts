import type { User } from '@lanyard/core/api/home';
import type { Target } from '@lanyard/core/api/requests';

export interface PushMessage {
  title: string;
  /** The request that a tap opens. */
  target?: Target;
}

export interface PushService {
  /** From now on, this device gets this person's messages. */
  register(user: Pick<User, 'id' | 'email'>): Promise<void>;
  /** Gives the function that ends the listening. */
  onMessage(listener: (message: PushMessage) => void): () => void;
}
