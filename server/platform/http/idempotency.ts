import { REPLAYED_HEADER } from '@lanyard/core/api';
import { refuse, Refused } from '@lanyard/core/rules/refusal';
import type { FastifyReply } from 'fastify';
import { inTransaction, type StaffCall } from '../call';
import { prepareCommand, type Slots } from '../database/prepare';

const LONGEST_KEY = 200;

const keepAnswer = prepareCommand(
  (db, row: Slots<{ userId: string; key: string; path: string; answer: string; createdAt: string }>) =>
    db.insertInto('idempotencyKeys').values(row),
);

/**
 * Runs a write in one transaction, and at most once for its Idempotency-Key. The answer is stored with the
 * write. A repeat then fails, on a rule or on the key itself, rolls back, and is given the first answer.
 */
export async function commitOnce<Answer>(
  call: StaffCall,
  reply: FastifyReply,
  work: (call: StaffCall) => Promise<Answer>,
): Promise<Answer> {
  const { headers, method, url } = reply.request;
  const key = method === 'POST' ? headers['idempotency-key']?.toString() : undefined;
  if (!key) return inTransaction(call, work);
  if (key.length > LONGEST_KEY) {
    throw new Refused(refuse('malformed', `An Idempotency-Key has at most ${LONGEST_KEY} characters`));
  }

  const identity = { userId: call.user.id, key, path: url.slice(0, LONGEST_KEY) };
  try {
    return await inTransaction(call, async (inside) => {
      const answer = await work(inside);
      await keepAnswer(inside.db, { answer: JSON.stringify(answer), createdAt: call.now, ...identity });
      return answer;
    });
  } catch (error) {
    const first = await call.db
      .selectFrom('idempotencyKeys')
      .select('answer')
      .where((eb) => eb.and(identity))
      .executeTakeFirst();
    if (!first) throw error;
    reply.header(REPLAYED_HEADER, 'true');
    return JSON.parse(first.answer) as Answer;
  }
}
