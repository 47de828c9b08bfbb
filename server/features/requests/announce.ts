import { kindOf } from '@lanyard/core/rules/kinds';
import { inTransaction, type Call } from '../../platform/call';
import { prepare, type Slots } from '../../platform/database/prepare';
import { defineJob } from '../../platform/jobs';
import { sendLetter, type Letter } from '../../platform/mail/letters';
import { decidersOf } from './deciders';
import { selectRequests, toRequest } from './records';

interface TimelineKey {
  targetId: string;
  version: number;
}

const OUTCOMES = { approve: 'approved', reject: 'rejected', pay: 'paid' };

const selectEntry = prepare((db, { targetId, version }: Slots<TimelineKey>) =>
  selectRequests(db)
    .innerJoin('approvalActions as entry', 'entry.targetId', 'requests.id')
    .innerJoin('users as actor', 'actor.id', 'entry.actorId')
    .innerJoin('users as owner', 'owner.id', 'requests.userId')
    .select(['entry.action', 'entry.comment', 'actor.displayName as actorName'])
    .select(['owner.displayName as ownerName', 'owner.email as ownerEmail'])
    .where('requests.id', '=', targetId)
    .where('entry.version', '=', version),
);

async function lettersAbout(call: Call, key: TimelineKey): Promise<Letter[]> {
  const [row] = await selectEntry(call.db, key);
  if (!row) return [];

  const { action, comment, actorName, ownerName, ownerEmail, ...stored } = row;
  const request = toRequest(stored);
  const { title, when, figure } = kindOf(request).summary(request, call.company.currency);
  const summary = `${title}, ${when}: ${figure}`;
  const link = { label: 'Open the request', path: `/requests/${request.targetType}/${request.id}` };

  // A request that is a draft again may have been edited since, and a draft is private.
  if (action === 'withdraw' || request.status === 'draft') return [];
  if (action === 'submit') {
    const paragraphs = [`${ownerName} has sent a request for you to decide.`, summary];
    const subject = `To decide: ${title} from ${ownerName}`;
    return (await decidersOf(call, request)).map(({ email }) => ({ to: email, subject, paragraphs, link }));
  }

  const paragraphs = [`${actorName} has ${OUTCOMES[action]} your request.`, summary];
  if (comment && !kindOf(request).conceal)
    paragraphs.push(`${action === 'pay' ? 'Reference' : 'Comment'}: ${comment}`);
  return [{ to: ownerEmail, subject: `${title} ${OUTCOMES[action]}: ${figure}`, paragraphs, link }];
}

/** Sends the mail about one timeline entry. Several letters become a job each, so that a retry repeats no other. */
export const announce = defineJob<TimelineKey>({
  name: 'announce',
  async run(call, entry) {
    const letters = await lettersAbout(call, entry);
    if (letters.length > 1) {
      await inTransaction(call, async ({ db }) => {
        for (const letter of letters) await sendLetter.queue(db, letter);
      });
    } else if (letters[0]) {
      await sendLetter.run(call, letters[0]);
    }
  },
});
