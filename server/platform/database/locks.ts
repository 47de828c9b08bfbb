import type { Database } from './connection';
import { prepareCommand, type Slots } from './prepare';

// All that changes a person's requests, sums or attendance first locks their row, and only then reads.
// One person's writes so run one after another, on however many servers.
// The statements are pipelined: a lock is held by the time that the transaction's next statement runs.

const selectLocked = prepareCommand((db, { userId }: Slots<{ userId: string }>) =>
  db.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate(),
);

export async function lockPerson(db: Database, userId: string): Promise<void> {
  await selectLocked(db, { userId });
}

const selectRequestersLocked = prepareCommand(
  (db, { requestIds }: Slots<{ requestIds: readonly string[] }>) =>
    db
      .selectFrom('requests')
      .innerJoin('users', 'users.id', 'requests.userId')
      .select('users.id')
      .where((eb) => eb('requests.id', '=', eb.fn.any(requestIds)))
      .orderBy('users.id')
      .forNoKeyUpdate('users'),
);

/** Always in the order of their ids, so that two callers cannot wait for each other. */
export async function lockRequesters(db: Database, requestIds: readonly string[]): Promise<void> {
  await selectRequestersLocked(db, { requestIds });
}
