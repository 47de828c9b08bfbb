import { device } from '@/services/device';
import { DESK_PATH, type DeskState, type Message } from '../desk';

const POLL_MS = 1000;

export function deskUrl(): string {
  return device().apiUrl + DESK_PATH;
}

export async function readDesk(): Promise<DeskState | null> {
  const answer = await fetch(`${deskUrl()}/state`).catch(() => null);
  return answer?.ok ? ((await answer.json()) as DeskState) : null;
}

/** Tells of each SMS and mail that is sent from now on. Gives the function that ends the listening. */
export function watchInbox(listener: (message: Message) => void): () => void {
  let seenUntil: number | undefined;
  async function poll(): Promise<void> {
    const messages = (await readDesk())?.messages;
    if (!messages) return;
    messages.filter(({ at }) => at > (seenUntil ?? Infinity)).forEach(listener);
    seenUntil = messages.at(-1)?.at ?? 0;
  }
  void poll();
  const timer = setInterval(poll, POLL_MS);
  return () => clearInterval(timer);
}
