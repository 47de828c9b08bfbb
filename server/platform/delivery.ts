import type { Call } from './call';
import { prepareCommand, type Slots } from './database/prepare';
import type { DeliveryChannel } from './database/tables';

const deleteFault = prepareCommand((db, { channel }: Slots<{ channel: DeliveryChannel }>) =>
  db.deleteFrom('deliveryFaults').where('channel', '=', channel),
);

/** Sends, and keeps the reason for the administrator for as long as the channel is failing. */
export async function deliver(
  { db, now }: Call,
  channel: DeliveryChannel,
  send: () => Promise<void>,
): Promise<void> {
  try {
    await send();
  } catch (error) {
    const fault = { reason: (error as Error).message, at: now };
    await db
      .insertInto('deliveryFaults')
      .values({ channel, ...fault })
      .onConflict((conflict) => conflict.column('channel').doUpdateSet(fault))
      .execute();
    throw error;
  }
  await deleteFault(db, { channel });
}
